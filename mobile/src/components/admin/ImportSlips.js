import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { plural } from "@tih/rules";
import { useState } from "react";
import { useUserActions } from "../../hooks/admin/useUsers.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";
import { ConfirmButton } from "./ConfirmButton.js";
import { SlipsButton } from "./SlipsButton.js";

/** Slips for the drivers that an import added, and new ones for its others who never signed in. */
export function ImportSlips({ rows }) {
  const navigation = useNavigation();
  const { resetPassword } = useUserActions();
  const [renewed, setRenewed] = useState([]);
  const [printedCount, setPrintedCount] = useState(0);
  const [leaving, setLeaving] = useState(null);
  const people = [
    ...rows
      .filter((row) => row.temporaryPassword)
      .map(({ fields, temporaryPassword }) => ({ ...fields, temporaryPassword })),
    ...renewed,
  ];
  const waitingIds = new Set(rows.filter((row) => row.awaitsSignIn).map((row) => row.id));
  for (const { id } of renewed) waitingIds.delete(id);
  usePreventRemove(people.length > printedCount, ({ data }) => setLeaving(data.action));

  async function renew() {
    for (const id of waitingIds) {
      const user = await resetPassword(id);
      setRenewed((others) => [...others, user]);
    }
  }

  if (people.length + waitingIds.size === 0) return null;
  return (
    <Card title="Sign-in slips">
      {people.length > 0 && (
        <>
          <Text>
            {`${plural(people.length, "slip")}, each with the address, a QR code and a temporary password. The passwords are shown only this once.`}
          </Text>
          <SlipsButton people={people} onPrinted={() => setPrintedCount(people.length)} />
        </>
      )}
      {waitingIds.size > 0 && (
        <ConfirmButton
          label={`New slips for ${waitingIds.size} who never signed in`}
          icon="key-outline"
          title="Make new slips?"
          text="They get new temporary passwords, and any slips that they hold stop working."
          confirmLabel="Yes, make them"
          onConfirm={renew}
        />
      )}
      {leaving && (
        <ConfirmSheet
          title="Leave without the slips?"
          text="To make new ones later, import the same file again."
          cancelLabel="Stay"
          confirmLabel="Leave"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Card>
  );
}
