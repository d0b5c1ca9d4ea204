import { useTimezone } from "../../hooks/useSession.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";
import { EditableEntry, EditablePunch } from "./EditableRecords.js";

/** The records that are dated after the present, which no day shows yet. */
export function RecordsAhead({ ahead: { entries, punches } }) {
  // On no day, each time is shown with its date.
  const day = { date: null, timezone: useTimezone() };
  if (entries.length + punches.length === 0) return null;
  return (
    <Card title="Dated in the future">
      <Text variant="detail">
        If this device&apos;s clock is right, these were made on a wrong one. Correct or withdraw
        each, or it will count when its time comes.
      </Text>
      {entries.map((entry) => (
        <EditableEntry key={entry.event.id} entry={entry} day={day} />
      ))}
      {punches.map((listed) => (
        <EditablePunch key={listed.punch.id} listed={listed} day={day} />
      ))}
    </Card>
  );
}
