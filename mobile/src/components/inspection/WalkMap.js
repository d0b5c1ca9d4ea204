import { describeDefect, hasMajor, isSectionDone, openDefectsOf } from "@tih/rules";
import { memo, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useDraft, useDraftActions, useDraftSummary } from "../../hooks/useDraft.js";
import { TARGET, useColors } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Touch } from "../ui/Touch.js";
import { ProgressCount } from "./ProgressBar.js";
import { VehicleDrawing } from "./VehicleDrawing.js";

// A bus has eleven rows in its cab, and gives them some of the drawing's room.
const heightFor = (sections) => (sections.some(({ items }) => items.length > 9) ? 88 : 112);
const TAG_HEIGHT = 22;

// Where the driver stands for each stop. They zigzag, so that seven targets fit in one short band.
const STOPS = {
  front: { label: "Front", at: 0, edge: "center" },
  engine: { label: "Engine", at: 1, edge: "flex-start" },
  cab: { label: "Cab", at: 2, edge: "flex-end" },
  brakes: { label: "Brakes", at: 3, edge: "flex-start" },
  "left side": { label: "Left", at: 4, edge: "flex-end" },
  "right side": { label: "Right", at: 5, edge: "flex-start" },
  "rear/trailer": { label: "Rear", at: 6, edge: "center" },
};

const Stop = memo(function Stop({ section, index, current, defects }) {
  const colors = useColors();
  const actions = useDraftActions("inspection");
  const done = useDraftSummary("inspection", (draft) => isSectionDone(draft, section));
  const { label, at, edge } = STOPS[section.name];
  const own = defects.filter(({ itemCode }) => section.items.some(({ code }) => code === itemCode));
  const faultTone = own.length > 0 && (hasMajor(own) ? "danger" : "caution");
  const tone = colors[current ? "primary" : faultTone || (done ? "good" : "neutral")];
  const filled = done || current;
  const ink = filled ? tone.onFill : tone.ink;
  const icon = current ? "walk" : faultTone ? "warning" : done && "checkmark";
  const state = [done ? "done" : "not done", faultTone && "has defects", current && "you are here"];
  return (
    <Touch
      aria-label={`Stop ${index + 1} ${label}: ${state.filter(Boolean).join(", ")}`}
      onPress={() => actions.set({ section: index })}
      style={[styles.stop, styles[edge], { left: `${(100 * at) / 6}%`, justifyContent: edge }]}
    >
      <View
        style={[
          styles.tag,
          { backgroundColor: filled ? tone.fill : colors.card, borderColor: tone.fill },
        ]}
      >
        {icon && <Icon name={icon} size={13} color={ink} />}
        {/* Part of the drawing, so it keeps its size: the title says the same in large text. */}
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, { color: ink }]}>
          {icon ? label : `${index + 1} ${label}`}
        </Text>
      </View>
    </Touch>
  );
});

/** The rig from above with its defects marked, and a stop for each section. */
export const WalkMap = memo(function WalkMap({ units, items, sections, current }) {
  const found = useDraft("inspection", (draft) => draft.defects);
  const open = useDraft("inspection", openDefectsOf);
  const defects = useMemo(
    () => [...(open ?? []), ...(found ?? []).map((it) => describeDefect(it, items, units))],
    [open, found, items, units],
  );
  return (
    <View style={styles.map}>
      <ProgressCount items={items} />
      <View style={{ height: heightFor(sections) }}>
        <View style={styles.rig}>
          <VehicleDrawing units={units} defects={defects} />
        </View>
        {sections.map((section, index) => (
          <Stop key={section.name} {...{ section, index, defects }} current={index === current} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { width: "100%", maxWidth: 440, alignSelf: "center", paddingHorizontal: TARGET / 2 + 4 },
  rig: { flex: 1, marginHorizontal: TARGET / 2 + 4, marginVertical: TAG_HEIGHT + 4 },
  stop: {
    position: "absolute",
    width: TARGET + 8,
    marginLeft: -TARGET / 2 - 4,
    paddingVertical: 3,
    alignItems: "center",
  },
  "flex-start": { top: 0 },
  center: { top: "50%", marginTop: -TARGET / 2 },
  "flex-end": { bottom: 0 },
  tag: {
    height: TAG_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 1,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: TAG_HEIGHT / 2,
  },
  label: { fontSize: 13, lineHeight: 15, fontWeight: "700" },
});
