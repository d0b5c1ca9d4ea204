import {
  entryMark,
  entryTitle,
  noteLine,
  originalPunchWords,
  originalWords,
  punchMark,
  punchTitle,
} from "@tih/rules";
import { Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

/** An entry or a punch as it stands, with how it was changed and what it was. */
function RecordLines({ title, details, mark, originals, large }) {
  const small = (text, index) => (
    <Text key={index} variant={large ? "body" : "detail"}>
      {text}
    </Text>
  );
  return (
    <Stack gap={2}>
      <Text variant={large ? "large" : "strong"}>{title}</Text>
      {details.filter(Boolean).map(small)}
      {mark && (
        <Text variant="label" tone="caution">
          {mark}
        </Text>
      )}
      {originals.map(small)}
    </Stack>
  );
}

export const EntryLines = ({ entry, day, large }) => (
  <RecordLines
    title={entryTitle(entry.event, day)}
    details={[entry.event.location, noteLine(entry.event)]}
    mark={entryMark(entry, day)}
    originals={entry.originals.map((original) => originalWords(original, day))}
    large={large}
  />
);

export const PunchLines = ({ listed, day, large }) => (
  <RecordLines
    title={punchTitle(listed, day)}
    details={[noteLine(listed.punch)]}
    mark={punchMark(listed, day)}
    originals={listed.originals.map((original) => originalPunchWords(original, day))}
    large={large}
  />
);

/** A day's entries and punches, to be read. */
export const DayRecords = ({ day, large }) => (
  <>
    {day.entries.map((entry) => (
      <EntryLines key={entry.event.id} entry={entry} day={day} large={large} />
    ))}
    {day.punches.map((listed) => (
      <PunchLines key={listed.punch.id} listed={listed} day={day} large={large} />
    ))}
  </>
);
