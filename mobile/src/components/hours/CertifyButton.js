import { CERTIFY_STATEMENT, formatDate } from "@tih/rules";
import { useState } from "react";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button } from "../ui/Button.js";
import { Text } from "../ui/Text.js";
import { DayGraph, Violations } from "./DayParts.js";

export function CertifyButton({ day, look }) {
  const { certify } = useHoursActions();
  const [asking, setAsking] = useState(false);
  const label = day.certification.state === "changed" ? "Certify again" : "Certify";
  const date = formatDate(day.date);
  return (
    <>
      <Button
        label={label}
        aria-label={`${label}: ${date}`}
        look={look}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={date}
          confirmLabel="I certify"
          onConfirm={() => certify(day)}
          onClose={() => setAsking(false)}
        >
          <DayGraph day={day} />
          <Violations day={day} />
          <Text variant="strong">{CERTIFY_STATEMENT}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
