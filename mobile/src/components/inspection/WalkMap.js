import { isSectionDone } from "@tih/rules";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { TARGET, useColors } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Touch } from "../ui/Touch.js";
import { VehicleDrawing } from "./VehicleDrawing.js";

const HEIGHT = 128;
const MIDDLE = (HEIGHT - TARGET) / 2 + 6;
const BELOW = HEIGHT - TARGET;

// Where the driver stands for each section. Five targets fit across a 320 px screen.
const STOPS = {
  cab: { label: "Cab", left: "30%", top: BELOW },
  front: { label: "Front", left: "10%", top: MIDDLE },
  engine: { label: "Engine", left: "30%", top: 0 },
  "left side": { label: "Left", left: "62%", top: BELOW },
  "rear/trailer": { label: "Rear", left: "90%", top: MIDDLE },
  "right side": { label: "Right", left: "70%", top: 0 },
  brakes: { label: "Brakes", left: "50%", top: 0 },
};

function statusOf(draft, section) {
  const hasDefect = draft.defects.some(({ itemCode }) =>
    section.items.some(({ code }) => code === itemCode),
  );
  return { hasDefect, done: isSectionDone(draft, section) };
}

const Stop = memo(function Stop({ section, index, current }) {
  const colors = useColors();
  const actions = useDraftActions("inspection");
  const { done, hasDefect } = useDraft("inspection", (draft) => statusOf(draft, section)) ?? {};
  const { label, left, top } = STOPS[section.name];
  const tone = colors[hasDefect ? "danger" : done ? "good" : current ? "primary" : "neutral"];
  const filled = done || current;
  const ink = filled ? tone.onFill : tone.ink;
  const icon = hasDefect ? "warning" : current ? "walk" : done ? "checkmark" : null;
  const state = [done ? "done" : "not done", hasDefect && "has defects", current && "you are here"];
  return (
    <Touch
      aria-label={`Stop ${index + 1} ${label}: ${state.filter(Boolean).join(", ")}`}
      onPress={() => actions.set({ section: index })}
      style={[styles.stop, { left, top }, top === 0 && styles.above]}
    >
      <View style={[styles.ring, current && { borderColor: colors.primary.ink }]}>
        <View
          style={[
            styles.dot,
            { backgroundColor: filled ? tone.fill : colors.card, borderColor: tone.fill },
          ]}
        >
          {icon ? (
            <Icon name={icon} size={18} color={ink} />
          ) : (
            <Text allowFontScaling={false} style={[styles.label, { color: ink }]}>
              {index + 1}
            </Text>
          )}
        </View>
      </View>
      {/* Part of the drawing, so it keeps its size: the heading below says the same in large text. */}
      <Text
        allowFontScaling={false}
        style={[styles.label, { color: current ? colors.primary.ink : colors.muted }]}
      >
        {label}
      </Text>
    </Touch>
  );
});

/** The vehicle from above, with a stop for each section. */
export const WalkMap = ({ units, sections, current }) => (
  <View style={styles.map}>
    <View style={styles.drawing}>
      <VehicleDrawing units={units} />
    </View>
    {sections.map((section, index) => (
      <Stop key={section.name} section={section} index={index} current={index === current} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  map: { height: HEIGHT, width: "100%", maxWidth: 380, alignSelf: "center", marginVertical: -4 },
  drawing: { height: 48, marginTop: 40, marginHorizontal: TARGET },
  stop: {
    position: "absolute",
    width: TARGET,
    marginLeft: -TARGET / 2,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  above: { flexDirection: "column-reverse" },
  ring: { padding: 2, borderWidth: 2, borderRadius: 18, borderColor: "transparent" },
  dot: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { fontSize: 13, lineHeight: 15, fontWeight: "700" },
});
