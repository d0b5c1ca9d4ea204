import {
  formatDateTime,
  formatMinutes,
  KIND_LABELS,
  minutesValid,
  unitName,
  unitPlate,
} from "@tih/rules";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";
import { defectsOn, hasMajor } from "../../storage/views.js";
import { DefectSummaryBadge } from "../record/InspectionRow.js";
import { Badge, DoNotOperateBadge } from "../ui/Badge.js";
import { Fill, Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

const RUNNING_OUT_MIN = 120;

/** A unit in use: its latest `report`, and what is left of that report's 24 hours. */
export function UnitStatus({ unit, report, openDefects, action, inspectButton }) {
  const timezone = useTimezone();
  const now = useNow();
  const left = report ? minutesValid(report, now) : 0;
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
        {hasMajor(defectsOn(openDefects, [unit])) && <DoNotOperateBadge />}
        {left > 0 ? (
          <>
            <Badge
              quiet
              icon="time"
              tone={left > RUNNING_OUT_MIN ? "primary" : "caution"}
              label={`${formatMinutes(left)} left`}
            />
            <DefectSummaryBadge
              defects={defectsOn([...report.defects, ...report.laterDefects], [unit])}
            />
          </>
        ) : (
          <Badge tone="caution" icon="alert-circle" label="Inspection required" />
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
