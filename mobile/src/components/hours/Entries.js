import { Fragment, useState } from "react";
import { Button } from "../ui/Button.js";
import { Card, Divider } from "../ui/Card.js";
import { Text } from "../ui/Text.js";
import { EditableEntry, EditablePunch } from "./EditableRecords.js";
import { LateEntrySheet } from "./EntrySheet.js";

/** A logbook day's entries, and any punches. Tapping one corrects or withdraws it. */
export function Entries({ day }) {
  const [adding, setAdding] = useState(false);
  return (
    <Card title="Entries">
      {day.entries.length === 0 && <Text variant="detail">No change of status on this day.</Text>}
      {day.entries.map((entry) => (
        <Fragment key={entry.event.id}>
          <EditableEntry entry={entry} day={day} />
          <Divider />
        </Fragment>
      ))}
      {day.punches.map((listed) => (
        <EditablePunch key={listed.punch.id} listed={listed} day={day} />
      ))}
      <Button label="Add a missed entry" icon="add" look="plain" onPress={() => setAdding(true)} />
      {adding && <LateEntrySheet day={day} onClose={() => setAdding(false)} />}
    </Card>
  );
}
