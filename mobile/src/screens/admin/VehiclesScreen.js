import { useState } from "react";
import { Actions } from "../../components/admin/Actions.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { VEHICLE_COLUMNS, VehicleRow } from "../../components/admin/RosterRows.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { VehicleSheet } from "../../components/admin/VehicleSheet.js";
import { Screen } from "../../components/ui/Screen.js";
import { useTab } from "../../hooks/admin/useFilter.js";
import { useVehicleActions, useVehicleList } from "../../hooks/admin/useFleetVehicles.js";

const TABS = {
  inService: {
    label: "In service",
    active: true,
    empty: {
      title: "No vehicles yet",
      text: "Import your list, or add each truck, trailer and bus.",
    },
  },
  retired: { label: "Retired", active: false, empty: { title: "No retired vehicles" } },
};

export function VehiclesScreen({ navigation }) {
  const { add } = useVehicleActions();
  const [tab, setTab] = useTab(TABS);
  const [adding, setAdding] = useState(false);
  const { active, empty } = TABS[tab];
  const open = ({ id }) => navigation.navigate("Vehicle", { id });
  const buttons = [
    {
      label: "Import",
      icon: "download-outline",
      look: "outline",
      onPress: () => navigation.navigate("ImportVehicles"),
    },
    { label: "Add vehicle", icon: "add", onPress: () => setAdding(true) },
  ];
  return (
    <Screen list wide title="Vehicles" lead="menu" footer={<Actions buttons={buttons} />}>
      <PagedList
        list={useVehicleList({ active })}
        searchLabel="Search by unit, plate or VIN"
        renderRow={(vehicle) => <VehicleRow vehicle={vehicle} onPress={() => open(vehicle)} />}
        table={{ label: "Vehicles", columns: VEHICLE_COLUMNS, onOpen: open }}
        empty={{ icon: "bus-outline", ...empty }}
      >
        <Tabs label="Vehicles to show" tabs={TABS} value={tab} onChange={setTab} />
      </PagedList>
      {adding && (
        <VehicleSheet
          title="New vehicle"
          onSave={async (fields) => open(await add(fields))}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
