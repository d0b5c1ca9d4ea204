import { useState } from "react";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button } from "../ui/Button.js";

/** A button that asks first. The other props are ConfirmSheet's. */
export function ConfirmButton({ label, icon, tone, ...question }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon={icon}
        look="outline"
        tone={tone}
        onPress={() => setAsking(true)}
      />
      {asking && <ConfirmSheet tone={tone} onClose={() => setAsking(false)} {...question} />}
    </>
  );
}
