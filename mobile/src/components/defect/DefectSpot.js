import { spotWords } from "@tih/rules";
import { StyleSheet, View } from "react-native";
import { VehicleDrawing } from "../inspection/VehicleDrawing.js";
import { Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

/** The defect's unit from above with a mark on the spot, or nothing if it has no position. */
export const DefectSpot = ({ defect }) =>
  defect.position ? (
    <Row accessible role="img" aria-label={`Drawing: ${spotWords(defect)}`}>
      <Text variant="detail">Front</Text>
      <View style={styles.drawing}>
        <VehicleDrawing alignLeft units={[defect.unit]} defects={[defect]} />
      </View>
    </Row>
  ) : null;

const styles = StyleSheet.create({ drawing: { flex: 1, height: 88 } });
