import { useState } from "react";
import { PagedList } from "../../components/admin/PagedList.js";
import { VehicleRow } from "../../components/admin/RosterRows.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { VehicleSheet } from "../../components/admin/VehicleSheet.js";
import { Button } from "../../components/ui/Button.js";
import { Screen } from "../../components/ui/Screen.js";
import { useVehicleActions, useVehicleList } from "../../hooks/admin/useFleetVehicles.js";

const TABS = {
  inService: {
    label: "In service",
    active: true,
    empty: { title: "No vehicles yet", text: "Add each truck, trailer and bus to be inspected." },
  },
  retired: { label: "Retired", active: false, empty: { title: "No retired vehicles" } },
};

export function VehiclesScreen({ navigation }) {
  const { add } = useVehicleActions();
  const [tab, setTab] = useState("inService");
  const [adding, setAdding] = useState(false);
  const { active, empty } = TABS[tab];
  const open = ({ id }) => navigation.navigate("Vehicle", { id });
  return (
    <Screen
      list
      title="Vehicles"
      lead="menu"
      footer={<Button label="Add vehicle" icon="add" onPress={() => setAdding(true)} />}
    >
      <PagedList
        list={useVehicleList({ active })}
        searchLabel="Search by unit, plate or VIN"
        renderRow={(vehicle) => <VehicleRow vehicle={vehicle} onPress={() => open(vehicle)} />}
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
