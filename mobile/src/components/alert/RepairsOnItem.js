import { progressLine, spotWords } from "@tih/rules";
import { useRepairsOnItem } from "../../hooks/useFlagNews.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

/** What was done to a checklist item since its unit's last report, for the next driver to check. */
export function RepairsOnItem({ itemCode, units, style }) {
  const timezone = useTimezone();
  return useRepairsOnItem(itemCode, units).map((repair) => (
    <Row key={repair.id} style={style}>
      <Icon name="build" tone="good" size={20} />
      <Fill>
        <Text variant="label" tone="good">
          {progressLine(repair.progress, timezone)}
        </Text>
        <Text variant="detail">
          {spotWords(repair)}. Was: {repair.text}
        </Text>
      </Fill>
    </Row>
  ));
}
