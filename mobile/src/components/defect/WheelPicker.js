import { drawnEquipment, isPowerUnit, MOST_AXLES, unitName, wheelsOf } from "@tih/rules";
import { useState } from "react";
import { View } from "react-native";
import { TARGET, themed, useColors } from "../../styles/theme.js";
import { Button } from "../ui/Button.js";
import { Icon } from "../ui/Icon.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { spotState } from "./spotState.js";

function Wheel({ unit, position, tires, faint, others, onPick }) {
  const styles = useStyles();
  const colors = useColors();
  const { label, tone } = spotState(unit, position, others);
  const paint = tone ? { backgroundColor: colors[tone].fill } : faint && styles.faint;
  return (
    <Touch
      aria-label={label}
      onPress={() => onPick({ vehicleId: unit.id, position })}
      style={[styles.wheel, position.side === "right" && styles.mirrored]}
    >
      {Array.from({ length: tires }, (_, index) => (
        <View key={index} style={[styles.tire, paint]}>
          {tone && <Icon name="warning" size={20} color={colors[tone].onFill} />}
        </View>
      ))}
    </Touch>
  );
}

function Axle({ spots, side: ownSide, ...wheel }) {
  const styles = useStyles();
  const end = (side) => (
    <View style={styles.end}>
      {spots
        .filter(({ position }) => position.side === side)
        .map((spot, index) => (
          <Wheel key={index} {...wheel} {...spot} faint={Boolean(ownSide) && side !== ownSide} />
        ))}
    </View>
  );
  return (
    <View style={styles.axle}>
      <View style={styles.shaft} />
      {end("left")}
      {/* Part of the drawing, so it keeps its size: each wheel's label says the same. */}
      <Text aria-hidden allowFontScaling={false} variant="detail" style={styles.number}>
        {`Axle ${spots[0].position.axle}`}
      </Text>
      {end("right")}
    </View>
  );
}

function Unit({ unit, kind, ...axle }) {
  const styles = useStyles();
  // A unit that nobody has described is drawn as the usual one, which may have too few axles.
  const [added, setAdded] = useState([]);
  const axles = [...drawnEquipment(unit).axles, ...added];
  return (
    <View style={styles.unit}>
      <View style={[styles.body, isPowerUnit(unit) && styles.nose]} />
      {isPowerUnit(unit) && <View style={styles.windshield} />}
      <Text variant="label" style={styles.name}>
        {unitName(unit)}
      </Text>
      {wheelsOf(axles, kind).map((spots, index) => (
        <Axle key={index} unit={unit} spots={spots} {...axle} />
      ))}
      {!unit.equipment && axles.length < MOST_AXLES && (
        <Button
          look="plain"
          icon="add"
          label="It has another axle"
          onPress={() => setAdded([...added, "dual"])}
        />
      )}
    </View>
  );
}

/**
 * The units from above, nose up, with a target on each wheel or hub. `side` is the one that the
 * driver is on, if any. `onPick` gets `{vehicleId, position}`.
 */
export function WheelPicker({ units, ...picker }) {
  const styles = useStyles();
  return (
    <View style={styles.rig}>
      {units.map((unit, index) => (
        <View key={unit.id}>
          {index > 0 && <View style={styles.coupling} />}
          <Unit unit={unit} {...picker} />
        </View>
      ))}
    </View>
  );
}

const TIRE_WIDTH = 34;

const useStyles = themed((colors) => ({
  rig: { width: "100%", maxWidth: 300, alignSelf: "center" },
  unit: { paddingVertical: 4 },
  body: {
    position: "absolute",
    inset: 0,
    marginHorizontal: TARGET / 2,
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  nose: { borderTopLeftRadius: 36, borderTopRightRadius: 36 },
  windshield: {
    height: 8,
    marginTop: 6,
    marginHorizontal: TARGET,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: colors.primary.ink,
  },
  coupling: { width: 16, height: 10, alignSelf: "center", backgroundColor: colors.outline },
  name: { textAlign: "center", paddingHorizontal: TARGET },
  axle: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  shaft: {
    position: "absolute",
    left: TARGET / 2,
    right: TARGET / 2,
    height: 4,
    backgroundColor: colors.outline,
  },
  number: { paddingHorizontal: 4, backgroundColor: colors.background },
  end: { flexDirection: "row", width: 2 * TARGET },
  wheel: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: TARGET - TIRE_WIDTH,
    paddingHorizontal: (TARGET - TIRE_WIDTH) / 2,
  },
  mirrored: { justifyContent: "flex-end" },
  tire: {
    width: TIRE_WIDTH,
    height: TARGET - 8,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    backgroundColor: colors.heading,
  },
  faint: { borderWidth: 1.5, borderColor: colors.outline, backgroundColor: colors.neutral.tint },
}));
