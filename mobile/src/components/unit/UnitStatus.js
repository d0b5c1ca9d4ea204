import {
  defectsOfReport,
  defectsOn,
  formatDateTime,
  KIND_LABELS,
  NO_DEFECTS,
  NO_OPEN_DEFECTS,
  signersOf,
  unitName,
  unitPlate,
} from "@tih/rules";
import { useTimezone } from "../../hooks/useSession.js";
import { DefectProgress, FixedItButton } from "../alert/FixedItButton.js";
import { OpenDefectLines } from "../defect/OpenDefectLines.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

const GAP = { columnGap: 8 };
const NAME = { flexBasis: 130 };

function outcomeOf(reported) {
  if (reported.length === 0) return NO_DEFECTS;
  const isRepaired = ({ state, closedAs }) =>
    state === "repaired" && closedAs !== "no_repair_needed";
  return reported.every(isRepaired) ? "Defects repaired" : NO_OPEN_DEFECTS;
}

function NothingOpen({ unit, report }) {
  return (
    <Row style={{ columnGap: 6 }}>
      <Icon name="checkmark-circle" size={20} tone="good" />
      <Text variant="label" tone="good">
        {outcomeOf(defectsOn(defectsOfReport(report), [unit]))}
      </Text>
    </Row>
  );
}

/** A unit in use, from its standing. `actions` go beside its name, and `children` below. */
export function UnitStatus({ standing, actions, children }) {
  const timezone = useTimezone();
  const { unit, report, minutesLeft, defects } = standing;
  return (
    <Stack gap={6}>
      <Row wrap style={GAP}>
        <Fill style={NAME}>
          <Text variant="heading">{unitName(unit)}</Text>
          <Text variant="detail">{unitPlate(unit)}</Text>
        </Fill>
        {actions && <Row style={GAP}>{actions}</Row>}
      </Row>
      {report && (
        <Text variant="detail">
          {`${KIND_LABELS[report.kind]} signed ${formatDateTime(report.signedAt, timezone)}`}
          {report.takenOver ? ` by ${signersOf(report)}` : ""}
          {report.status === "signed" ? " · waiting to send" : " · sent"}
        </Text>
      )}
      <OpenDefectLines defects={defects} Below={DefectProgress} />
      {defects.length > 0 && <FixedItButton defects={defects} />}
      {minutesLeft > 0 && defects.length === 0 && <NothingOpen unit={unit} report={report} />}
      {children}
    </Stack>
  );
}
