import { LIMITS, unitName } from "@tih/rules";
import { useState } from "react";
import { Button } from "../ui/Button.js";
import { UnitSheet } from "./UnitSheet.js";

/** A button that opens the unit picker. `sheet` has the picker's props. */
function PickUnitButton({ sheet, ...button }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="outline" onPress={() => setOpen(true)} {...button} />
      {open && <UnitSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Adds a trailer to `trailers`, for as long as one report can cover another. */
export const HookButton = ({ trailers, onHook }) =>
  trailers.length < LIMITS.trailers && (
    <PickUnitButton
      label="Hook a trailer"
      icon="link"
      sheet={{ title: "Hook a trailer", only: "trailers", except: trailers, onPick: onHook }}
    />
  );

export const SwapButton = ({ trailer, trailers, onPick }) => (
  <PickUnitButton
    label="Swap"
    aria-label={`Swap ${unitName(trailer)}`}
    tone="neutral"
    sheet={{ title: `Swap ${unitName(trailer)} for`, only: "trailers", except: trailers, onPick }}
  />
);

export const ChangeVehicleButton = ({ power, onPick }) => (
  <PickUnitButton
    label={power ? "Change" : "Choose"}
    aria-label={`${power ? "Change" : "Choose"} vehicle`}
    tone="neutral"
    sheet={{ title: "Your vehicle", only: "power", except: power ? [power] : [], onPick }}
  />
);

export const DropButton = ({ trailer, onPress }) => (
  <Button
    label="Drop"
    aria-label={`Drop ${unitName(trailer)}`}
    look="outline"
    tone="neutral"
    onPress={onPress}
  />
);
