import { EQUIPMENT_PICTURES, equipmentSummary } from "@tih/rules";
import { View } from "react-native";
import { RADIUS, themed } from "../../styles/theme.js";
import { VehicleDrawing } from "../inspection/VehicleDrawing.js";
import { Fill } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

/** The usual units of a type, as pictures. `onPick` gets the equipment of one. */
export function PictureChoices({ type, onPick }) {
  const styles = useStyles();
  return EQUIPMENT_PICTURES[type].map(({ title, equipment }) => (
    <Touch key={title} onPress={() => onPick(equipment)} style={styles.choice}>
      <View style={styles.picture}>
        <VehicleDrawing units={[{ type, equipment }]} />
      </View>
      <Fill>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{equipmentSummary(equipment)}</Text>
      </Fill>
    </Touch>
  ));
}

const useStyles = themed((colors) => ({
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
  },
  picture: { width: "46%", maxWidth: 220, height: 56 },
}));
