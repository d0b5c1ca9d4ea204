import { capitalize, DO_NOT_OPERATE, plural, unitName, unitPlate } from "@tih/rules";
import { useState } from "react";
import { Actions } from "../../components/admin/Actions.js";
import { ConfirmButton } from "../../components/admin/ConfirmButton.js";
import { LatestReports } from "../../components/admin/LatestReports.js";
import { LoadState } from "../../components/admin/LoadState.js";
import { SideBySide } from "../../components/admin/SideBySide.js";
import { VehicleSheet } from "../../components/admin/VehicleSheet.js";
import { UnitOpenDefects, UnitRepairs } from "../../components/alert/UnitDefects.js";
import { EquipmentCard } from "../../components/equipment/EquipmentCard.js";
import { Card, LabelValue } from "../../components/ui/Card.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useVehicle, useVehicleActions } from "../../hooks/admin/useFleetVehicles.js";

const retiring = (name) => ({
  label: "Retire",
  icon: "archive-outline",
  tone: "danger",
  title: `Retire ${name}?`,
  text: "Drivers can no longer pick it, and it is taken off anyone it is assigned to. Its records and open defects are kept.",
  confirmLabel: "Yes, retire",
});

const returning = (name) => ({
  label: "Return to service",
  icon: "refresh",
  title: `Return ${name} to service?`,
  text: "Drivers can pick it again after their next sync.",
  confirmLabel: "Yes, return it",
});

function Details({ vehicle }) {
  const { update } = useVehicleActions();
  const { id, active, openMajorCount, formerPlates } = vehicle;
  const name = unitName(vehicle);
  return (
    <>
      {openMajorCount > 0 && (
        <Notice
          loud
          tone="danger"
          icon="hand-left"
          title={DO_NOT_OPERATE}
          text={plural(openMajorCount, "open major defect")}
        />
      )}
      {!active && <Notice tone="neutral" title="Retired" text="Its records are kept." />}
      <UnitOpenDefects vehicleId={id} />
      <SideBySide>
        <Card>
          <LabelValue label="Type" value={capitalize(vehicle.type)} />
          <LabelValue label="Unit number" value={vehicle.unitNumber} />
          <LabelValue label="Plate" value={unitPlate(vehicle)} />
          {formerPlates.length > 0 && (
            <LabelValue label="Former plates" value={formerPlates.join(", ")} />
          )}
          <LabelValue label="VIN" value={vehicle.vin} />
        </Card>
        <EquipmentCard vehicle={vehicle} />
      </SideBySide>
      <UnitRepairs vehicleId={id} />
      <LatestReports whose={{ vehicleId: id }} name={name} />
      <ConfirmButton
        {...(active ? retiring(name) : returning(name))}
        onConfirm={() => update(id, { active: !active })}
      />
    </>
  );
}

export function VehicleScreen({ route: { params } }) {
  const query = useVehicle(params.id);
  const vehicle = query.data;
  const { update } = useVehicleActions();
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      wide
      title={vehicle ? unitName(vehicle) : "Vehicle"}
      footer={
        vehicle && (
          <Actions buttons={[{ label: "Edit", icon: "create", onPress: () => setEditing(true) }]} />
        )
      }
    >
      <LoadState query={query} />
      {vehicle && <Details vehicle={vehicle} />}
      {editing && (
        <VehicleSheet
          title={`Edit ${unitName(vehicle)}`}
          vehicle={vehicle}
          onSave={(_, changes) => update(vehicle.id, changes)}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
