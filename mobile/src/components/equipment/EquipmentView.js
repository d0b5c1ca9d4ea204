import { equipmentFields } from "@tih/rules";
import { StyleSheet, View } from "react-native";
import { VehicleDrawing } from "../inspection/VehicleDrawing.js";
import { LabelValue } from "../ui/Card.js";

export const UnitPicture = ({ unit }) => (
  <View style={styles.picture}>
    <VehicleDrawing units={[unit]} />
  </View>
);

/** A unit's equipment, to read. */
export const EquipmentView = ({ unit }) => (
  <>
    <UnitPicture unit={unit} />
    {equipmentFields(unit).map(([label, value]) => (
      <LabelValue key={label} label={label} value={value} />
    ))}
  </>
);

const styles = StyleSheet.create({ picture: { height: 88 } });
