import { useNavigation } from "@react-navigation/native";
import { plural } from "@tih/rules";
import { StyleSheet } from "react-native";
import { useDamaged, usePendingCount, useQueue, useSync } from "../../hooks/useSync.js";
import { useColors } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Fill } from "./Row.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

function useSending() {
  const navigation = useNavigation();
  const { online } = useSync();
  const pending = usePendingCount();
  const refused = useQueue().items.filter((item) => item.refused).length;
  const { unseen } = useDamaged();
  const isStuck = refused + unseen > 0;
  return {
    pending,
    isSmooth: online && !isStuck,
    tone: isStuck ? "danger" : online ? "primary" : "caution",
    icon: !online ? "cloud-offline" : pending ? "cloud-upload" : "cloud-done",
    words: [
      !online && "Offline",
      pending > 0 && `${pending} pending`,
      refused > 0 && `${refused} refused`,
      unseen > 0 && `${plural(unseen, "stored item")} could not be read`,
    ].filter(Boolean),
    onPress: () => navigation.navigate("Sync"),
  };
}

/** The pending count as a header's action, unless a banner `onlyTrouble` has it. */
export function useSyncAction() {
  const { pending, isSmooth, icon, onPress } = useSending();
  return (isSmooth || pending === 0) && { icon, text: `${pending} pending`, onPress };
}

/**
 * The connection and what waits, in one line that leads to the Sync screen. With `onlyTrouble`,
 * records that are simply on their way take no banner, so that the screen does not jump as they go.
 */
export function SyncBanner({ onlyTrouble }) {
  const colors = useColors();
  const { isSmooth, tone, icon, words, onPress } = useSending();
  if (words.length === 0 || (onlyTrouble && isSmooth)) return null;
  return (
    <Touch onPress={onPress} style={[styles.banner, { backgroundColor: colors[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <Fill>
        <Text aria-live="polite" variant="label" tone={tone}>
          {words.join(" · ")}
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
