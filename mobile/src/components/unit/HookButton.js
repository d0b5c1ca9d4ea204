import { LIMITS } from "@tih/rules";
import { useState } from "react";
import { Button } from "../ui/Button.js";
import { UnitSheet } from "./UnitSheet.js";

/** Adds a trailer to `trailers`, for as long as one report can cover another. */
export function HookButton({ trailers, onHook }) {
  const [open, setOpen] = useState(false);
  if (trailers.length >= LIMITS.trailers) return null;
  return (
    <>
      <Button label="Hook a trailer" icon="link" look="outline" onPress={() => setOpen(true)} />
      {open && (
        <UnitSheet trailersOnly except={trailers} onPick={onHook} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export const DropButton = ({ name, onPress }) => (
  <Button
    label="Drop"
    aria-label={`Drop ${name}`}
    look="outline"
    tone="neutral"
    onPress={onPress}
  />
);
