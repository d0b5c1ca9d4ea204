import { unitName } from "@tih/rules";
import { useState } from "react";
import { useVehicleList } from "../../hooks/admin/useFleetVehicles.js";
import { useUserList } from "../../hooks/admin/useUsers.js";
import { PickerButton } from "../form/PickerField.js";
import { Sheet } from "../sheet/Sheet.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { PagedList } from "./PagedList.js";
import { UserRow, VehicleRow } from "./RosterRows.js";

const NAMES_SHOWN = 5;

function summary(chosen) {
  const names = chosen.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const more = chosen.length - names.length;
  return more > 0 ? `${names.join(", ")} and ${more} more` : names.join(", ");
}

/** Any number of a list's items. `value` is `[{id, name}]`. */
function ManyField({ list, nameOf, renderRow, emptyTitle, value, onChange, ...button }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function renderChoice(item) {
    const others = value.filter(({ id }) => id !== item.id);
    const chosen = others.length < value.length;
    return renderRow(item, {
      role: "checkbox",
      "aria-checked": chosen,
      icon: chosen ? "checkbox" : "square-outline",
      onPress: () => onChange(chosen ? others : [...value, { id: item.id, name: nameOf(item) }]),
    });
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Clear"
        look="outline"
        tone="neutral"
        style={share}
        onPress={() => onChange([])}
      />
      <Button label="Done" style={share} onPress={close} />
    </ButtonRow>
  );
  return (
    <>
      <PickerButton
        {...button}
        option={value.length > 0 ? { title: summary(value) } : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          list
          title={button.label}
          detail={`${value.length} chosen`}
          footer={footer}
          onClose={close}
        >
          <PagedList
            list={list}
            searchLabel="Search"
            renderRow={renderChoice}
            empty={{ icon: "search", title: emptyTitle }}
          />
        </Sheet>
      )}
    </>
  );
}

// Both offer those who have left the fleet too: an audit asks for their records.

export const DriversField = (props) => (
  <ManyField
    label="Drivers"
    list={useUserList({ role: "driver" })}
    nameOf={(user) => user.name}
    renderRow={(user, row) => <UserRow user={user} {...row} />}
    emptyTitle="No drivers yet. Add one under Drivers."
    {...props}
  />
);

export const VehiclesField = (props) => (
  <ManyField
    label="Vehicles"
    list={useVehicleList()}
    nameOf={unitName}
    renderRow={(vehicle, row) => <VehicleRow vehicle={vehicle} {...row} />}
    emptyTitle="No vehicles yet. Add one under Vehicles."
    {...props}
  />
);
