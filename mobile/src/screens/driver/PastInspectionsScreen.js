import { LIMITS } from "@tih/rules";
import { InspectionRow } from "../../components/record/InspectionRow.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { List } from "../../components/ui/List.js";
import { Screen } from "../../components/ui/Screen.js";
import { useInspections } from "../../hooks/useInspections.js";

export function PastInspectionsScreen({ navigation }) {
  return (
    <Screen list title="Inspections" lead="menu">
      <List
        data={useInspections()}
        renderItem={({ item }) => (
          <InspectionRow
            inspection={item}
            detail={item.takenOver && `Taken over from ${item.driverName}`}
            onPress={() => navigation.navigate("Record", { id: item.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-outline"
            title="No inspections yet"
            text={`Start one from Home. Your last ${LIMITS.phoneHistoryDays} days show here.`}
          />
        }
      />
    </Screen>
  );
}
