import { defectPlace, formatDateTime, repairLine } from "@tih/rules";
import { useTimezone } from "../../hooks/useSession.js";
import { Badge, SeverityBadge } from "../ui/Badge.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { PhotoStrip } from "./PhotoStrip.js";

/** A described defect, read-only. `timed` adds when it was found; `children` go below. */
export function DefectLine({ defect, large, timed, localOnly, children }) {
  const timezone = useTimezone();
  const detail = large ? "body" : "detail";
  const repaired = defect.state === "repaired";
  return (
    <Stack gap={4}>
      <Row wrap>
        <SeverityBadge severity={defect.severity} />
        {repaired && <Badge label="Repaired" tone="good" icon="build" />}
        {defect.continuesDefectId && <Badge quiet label="Still there" />}
      </Row>
      <Text variant={large ? "large" : "strong"}>{defect.text}</Text>
      <Text variant={detail}>{defectPlace(defect)}</Text>
      {timed && <Text variant={detail}>Found {formatDateTime(defect.foundAt, timezone)}</Text>}
      {defect.warning && !repaired ? <Text tone="caution">{defect.warning}</Text> : null}
      {defect.note ? <Text>Note: {defect.note}</Text> : null}
      {repaired && <Text tone="good">{repairLine(defect, timezone)}</Text>}
      {defect.photoIds?.length > 0 && <PhotoStrip defect={defect} localOnly={localOnly} />}
      {children}
    </Stack>
  );
}
