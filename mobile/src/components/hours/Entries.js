import { Fragment, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../ui/Button.js";
import { Card, Divider } from "../ui/Card.js";
import { Icon } from "../ui/Icon.js";
import { Fill } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { EntryLines } from "./DayParts.js";
import { CorrectionSheet, LateEntrySheet } from "./EntrySheet.js";

/** A day's entries. Tapping one corrects it. */
export function Entries({ day }) {
  const [correcting, setCorrecting] = useState(null);
  const [adding, setAdding] = useState(false);
  return (
    <Card title="Entries">
      {day.entries.length === 0 && <Text variant="detail">No change of status on this day.</Text>}
      {day.entries.map((entry) => (
        <Fragment key={entry.event.id}>
          <Touch style={styles.entry} onPress={() => setCorrecting(entry.event)}>
            <Fill>
              <EntryLines entry={entry} day={day} />
            </Fill>
            <Icon name="pencil" size={18} tone="primary" />
            <Text variant="label" tone="primary">
              Edit
            </Text>
          </Touch>
          <Divider />
        </Fragment>
      ))}
      <Button label="Add a missed entry" icon="add" look="plain" onPress={() => setAdding(true)} />
      {correcting && (
        <CorrectionSheet original={correcting} day={day} onClose={() => setCorrecting(null)} />
      )}
      {adding && <LateEntrySheet day={day} onClose={() => setAdding(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
});
