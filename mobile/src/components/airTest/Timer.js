import { formatSeconds } from "@tih/rules";
import { StyleSheet, Text as NativeText, View } from "react-native";
import { useColors } from "../../styles/theme.js";
import { IconButton } from "../ui/Button.js";

/** Large enough to read on the seat, with both feet on the pedals. It needs no larger text size. */
export function Timer({ watch, seconds, isPast }) {
  const colors = useColors();
  return (
    <View style={styles.timer}>
      <NativeText
        role="timer"
        allowFontScaling={false}
        style={[styles.figures, { color: isPast ? colors.danger.ink : colors.heading }]}
      >
        {formatSeconds(seconds)}
      </NativeText>
      {watch.state !== "ready" && (
        <View style={styles.reset}>
          <IconButton icon="refresh" label="Reset timer" onPress={watch.reset} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { justifyContent: "center" },
  reset: { position: "absolute", right: -8 },
  figures: {
    fontSize: 96,
    lineHeight: 104,
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
});
