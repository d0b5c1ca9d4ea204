import { defectContent } from "@tih/rules";
import { useTimezone } from "../../hooks/useSession.js";
import { Badge, SeverityBadge } from "../ui/Badge.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { DefectSpot } from "./DefectSpot.js";
import { PhotoStrip } from "./PhotoStrip.js";

/** Lays out a `defectContent`. `children` go below. */
export function DefectContent({ content, large, localOnly, children }) {
  const { defect, place, badges, notes } = content;
  const detail = large ? "body" : "detail";
  return (
    <Stack gap={4}>
      <Row wrap>
        <SeverityBadge severity={defect.severity} />
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
      <Text variant={large ? "large" : "strong"}>{defect.text}</Text>
      <Text variant={detail}>{place}</Text>
      {notes.map(({ text, tone, quiet }, index) => (
        <Text key={index} variant={quiet ? detail : "body"} tone={tone}>
          {text}
        </Text>
      ))}
      <DefectSpot defect={defect} />
      {defect.photoIds?.length > 0 && <PhotoStrip defect={defect} localOnly={localOnly} />}
      {children}
    </Stack>
  );
}

/** A described defect, read-only. `timed` adds when it was found. */
export function DefectLine({ defect, timed, ...line }) {
  const timezone = useTimezone();
  return <DefectContent content={defectContent(defect, { timezone, timed })} {...line} />;
}
