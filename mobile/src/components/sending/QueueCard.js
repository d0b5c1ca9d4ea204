import { formatDateTime, plural, RECORD_KINDS } from "@tih/rules";
import { useInspections } from "../../hooks/useInspections.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useReportModel } from "../../hooks/useReportModel.js";
import { useTimezone } from "../../hooks/useSession.js";
import { useShareRefused, useShareReports } from "../../hooks/useShare.js";
import { ShareButton } from "../record/ShareButton.js";
import { Badge } from "../ui/Badge.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";

function ShareReport({ report }) {
  const model = useReportModel({ inspections: [report], openDefects: useOpenDefects() });
  return <ShareButton sharing={useShareReports(model)} />;
}

/** A report, a defect found after it and their photos are all shared as that report. */
function WaysOut({ item, onSendAgain }) {
  const sharing = useShareRefused(item);
  const { id, inspectionId = id } = item.payload;
  const report = useInspections().find((inspection) => inspection.id === inspectionId);
  return (
    <ButtonRow>
      <Button label="Send again" look="outline" style={share} onPress={() => onSendAgain(item)} />
      {report && RECORD_KINDS[item.entity].defects ? (
        <ShareReport report={report} />
      ) : (
        <ShareButton sharing={sharing} />
      )}
    </ButtonRow>
  );
}

export function QueueCard({ item, onSendAgain }) {
  const timezone = useTimezone();
  const { label, time, photoOf, attempts, lastError, refused, told, blocked } = item;
  return (
    <Card style={{ marginHorizontal: 12, marginBottom: 12, gap: 4 }}>
      {refused && (
        <Badge tone="danger" icon="alert-circle" label="Refused, and kept on this device" />
      )}
      <Text variant="strong">{photoOf ? `Photo: ${label}` : label}</Text>
      <Text variant="detail">
        {formatDateTime(time, timezone)} ·{" "}
        {blocked ? "follows its record" : plural(attempts, "try", "tries")}
      </Text>
      {lastError && <Text tone={refused ? "danger" : "caution"}>{lastError}</Text>}
      {refused && told && <Text variant="detail">Your admin can see that it is here.</Text>}
      {refused && <WaysOut item={item} onSendAgain={onSendAgain} />}
    </Card>
  );
}
