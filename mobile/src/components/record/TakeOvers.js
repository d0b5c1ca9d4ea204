import { useNavigation } from "@react-navigation/native";
import { formatTime, unitName } from "@tih/rules";
import { View } from "react-native";
import { useTimezone } from "../../hooks/useSession.js";
import { RADIUS } from "../../styles/theme.js";
import { ListRow } from "../ui/ListRow.js";
import { Text } from "../ui/Text.js";

/** For the dashboard: who relies today on someone else's report. */
export function TakeOvers({ takeOvers = [] }) {
  const navigation = useNavigation();
  const timezone = useTimezone();
  if (takeOvers.length === 0) return null;
  return (
    <>
      <Text variant="heading">Taken over today</Text>
      <View style={{ borderRadius: RADIUS.card, overflow: "hidden" }}>
        {takeOvers.map(({ id, inspectionId, units, inspectorName, driverName, signedAt }) => (
          <ListRow
            key={id}
            title={units.map(unitName).join(" + ")}
            detail={`Inspected by ${inspectorName}, taken over by ${driverName} at ${formatTime(signedAt, timezone)}`}
            onPress={() => navigation.navigate("Inspection", { id: inspectionId })}
          />
        ))}
      </View>
    </>
  );
}
