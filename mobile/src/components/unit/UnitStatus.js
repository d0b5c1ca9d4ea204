import {
  defectsOn,
  formatDateTime,
  formatMinutes,
  hasMajor,
  KIND_LABELS,
  minutesValid,
  unitName,
  unitPlate,
} from "@tih/rules";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";
import { DefectSummaryBadge } from "../record/InspectionRow.js";
import { Badge, DoNotOperateBadge } from "../ui/Badge.js";
import { Fill, Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

const RUNNING_OUT_MIN = 120;

/** A unit in use: its latest `report`, what is left of its 24 hours, and its open defects. */
export function UnitStatus({ unit, report, openDefects, action, inspectButton }) {
  const timezone = useTimezone();
  const now = useNow();
  const left = report ? minutesValid(report, now) : 0;
  const open = defectsOn(openDefects, [unit]);
  const reported = report ? defectsOn([...report.defects, ...report.laterDefects], [unit]) : [];
  return (
    <Stack>
      <Row>
        <Fill>
          <Text variant="heading">{unitName(unit)}</Text>
          <Text variant="detail">{unitPlate(unit)}</Text>
        </Fill>
        {action}
      </Row>
      <Row wrap>
        {hasMajor(open) && <DoNotOperateBadge />}
        {left > 0 ? (
          <Badge
            quiet
            icon="time"
            tone={left > RUNNING_OUT_MIN ? "primary" : "caution"}
            label={`Report: ${formatMinutes(left)} left`}
          />
        ) : (
          <Badge tone="caution" icon="alert-circle" label="Inspection required" />
        )}
        {(left > 0 || open.length > 0) && (
          <DefectSummaryBadge
            defects={open}
            noneLabel={reported.length > 0 ? "Defects repaired" : undefined}
          />
        )}
      </Row>
      {report && (
        <Text variant="detail">
          {`${KIND_LABELS[report.kind]} signed ${formatDateTime(report.signedAt, timezone)}`}
          {report.status === "signed" ? " · waiting to send" : " · sent"}
        </Text>
      )}
      {left === 0 && inspectButton}
    </Stack>
  );
}
