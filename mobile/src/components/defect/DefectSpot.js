import { spotWords } from "@tih/rules";
import { StyleSheet, View } from "react-native";
import { VehicleDrawing } from "../inspection/VehicleDrawing.js";

/** The defect's unit from above with a mark on the spot, or nothing if it has no position. */
export const DefectSpot = ({ defect }) =>
  defect.position ? (
    <View accessible role="img" aria-label={`Drawing: ${spotWords(defect)}`} style={styles.drawing}>
      <VehicleDrawing units={[defect.unit]} defects={[defect]} />
    </View>
  ) : null;

const styles = StyleSheet.create({ drawing: { height: 96, width: "100%", maxWidth: 320 } });
