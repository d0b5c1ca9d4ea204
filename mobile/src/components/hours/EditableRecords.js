import { useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../ui/Icon.js";
import { Fill } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { EntryCorrectionSheet } from "./EntrySheet.js";
import { PunchCorrectionSheet } from "./PunchSheet.js";
import { EntryLines, PunchLines } from "./RecordLines.js";

/** A record that opens its sheet when tapped. It is keyed by its version, so a save closes the sheet. */
function Editable({ renderSheet, children }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch style={styles.row} onPress={() => setOpen(true)}>
        <Fill>{children}</Fill>
        <Icon name="pencil" size={18} tone="primary" />
        <Text variant="label" tone="primary">
          Edit
        </Text>
      </Touch>
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}

export const EditableEntry = ({ entry, day }) => (
  <Editable renderSheet={(close) => <EntryCorrectionSheet entry={entry} onClose={close} />}>
    <EntryLines entry={entry} day={day} />
  </Editable>
);

export const EditablePunch = ({ listed, day }) => (
  <Editable renderSheet={(close) => <PunchCorrectionSheet listed={listed} onClose={close} />}>
    <PunchLines listed={listed} day={day} />
  </Editable>
);

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", gap: 4 } });
