import { placeOnUnit } from "@tih/rules";
import { SeverityBadge } from "../ui/Badge.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

const BESIDE_BADGE = { flexBasis: 210 };

/** One unit's open defects in brief, under its name. `noted` adds their notes, and `Below` a part of its own. */
export const OpenDefectLines = ({ defects, large, noted, Below }) =>
  defects.map((defect) => (
    <Row key={defect.id} wrap>
      <SeverityBadge severity={defect.severity} />
      <Fill style={BESIDE_BADGE}>
        <Text variant={large ? "strong" : "body"}>{defect.text}</Text>
        <Text variant="detail">{placeOnUnit(defect)}</Text>
        {noted && defect.note ? <Text variant="detail">Note: {defect.note}</Text> : null}
        {defect.fix && <Text variant="detail">{defect.fix}</Text>}
        {Below && <Below defect={defect} />}
      </Fill>
    </Row>
  ));
