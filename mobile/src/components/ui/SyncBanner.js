import { useNavigation } from "@react-navigation/native";
import { plural } from "@tih/rules";
import { StyleSheet } from "react-native";
import { useDamaged, usePendingCount, useQueue, useSync } from "../../hooks/useSync.js";
import { useColors } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Fill } from "./Row.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

/** The connection and the pending count, in one line that leads to the Sync screen. */
export function SyncBanner() {
  const colors = useColors();
  const navigation = useNavigation();
  const { online } = useSync();
  const pending = usePendingCount();
  const refused = useQueue().items.filter((item) => item.refused).length;
  const { unseen } = useDamaged();
  const tone =
    refused + unseen > 0 ? "danger" : !online ? "caution" : pending ? "primary" : "neutral";
  const words = [
    !online && "Offline",
    `${pending} pending`,
    refused > 0 && `${refused} refused`,
    unseen > 0 && `${plural(unseen, "stored item")} could not be read`,
  ];
  return (
    <Touch
      onPress={() => navigation.navigate("Sync")}
      style={[styles.banner, tone !== "neutral" && { backgroundColor: colors[tone].tint }]}
    >
      <Icon
        name={!online ? "cloud-offline" : pending ? "cloud-upload" : "cloud-done"}
        tone={tone}
      />
      <Fill>
        <Text aria-live="polite" variant="label" tone={tone}>
          {words.filter(Boolean).join(" · ")}
        </Text>
      </Fill>
      <Icon name="chevron-forward" size={20} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: 10,
  },
});
