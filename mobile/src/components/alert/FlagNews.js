import { progressLine, unitName } from "@tih/rules";
import { View } from "react-native";
import { useClearedUnits } from "../../hooks/useFlagNews.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";

/** Tells the driver that an admin has closed the last major defect of a unit in use. */
export function FlagNews() {
  const timezone = useTimezone();
  const { cleared, dismiss } = useClearedUnits();
  if (cleared.length === 0) return null;
  const lines = cleared.flatMap(({ repairs }) =>
    repairs.map(({ progress }) => progressLine(progress, timezone)),
  );
  return (
    <View role="alert">
      <Notice
        tone="good"
        icon="build"
        title={`The flag is cleared on ${cleared.map(({ unit }) => unitName(unit)).join(", ")}`}
        text={[...new Set(lines)].join("\n")}
      >
        <Button label="Got it" look="outline" tone="good" onPress={dismiss} />
      </Notice>
    </View>
  );
}
