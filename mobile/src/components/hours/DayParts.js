import {
  CERTIFICATION_LABELS,
  clockChangeNote,
  DUTY_STATUS_LABELS,
  entryMark,
  formatHours,
  formatMinutes,
  NOT_AN_ELD,
  originalWords,
  punchWords,
  timeOnDay,
  violationLine,
} from "@tih/rules";
import { Badge } from "../ui/Badge.js";
import { Notice } from "../ui/Notice.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { LogGrid } from "./LogGrid.js";

// The parts of one day of `dailyLogs`, shared by Log, Shift and Roadside View.

export const NotAnEld = () => <Text variant="detail">{NOT_AN_ELD}</Text>;

function totalsOf({ kind, totals, onDutyMin, punchedMin, declaredMin }) {
  if (kind === "punches") return [`Total ${formatHours(punchedMin)}`];
  if (kind === "declared") return [`${formatHours(declaredMin)} on duty, as declared`];
  if (kind === "nothing") return ["No time recorded"];
  return [`Driving ${formatMinutes(totals.driving)}`, `On duty ${formatMinutes(onDutyMin)}`];
}

export const DayTotals = ({ day, variant }) => (
  <Row wrap style={{ columnGap: 18, rowGap: 0 }}>
    {totalsOf(day).map((total, index) => (
      <Text key={index} variant={variant}>
        {total}
      </Text>
    ))}
  </Row>
);

export const PunchLines = ({ day, variant }) =>
  day.punches.map((listed) => {
    const { start, end, total } = punchWords(listed, day);
    return (
      <Text key={listed.punch.id} variant={variant}>
        {`${start} – ${end}: ${total}`}
      </Text>
    );
  });

export function DayGraph({ day, large }) {
  const note = clockChangeNote(day);
  return (
    <>
      <LogGrid day={day} large={large} />
      <DayTotals day={{ ...day, kind: "log" }} variant={large ? "large" : "body"} />
      {note && <Text variant="label">{note}</Text>}
      {day.punches.length > 0 && <Text variant="label">Punched, and shown as on duty</Text>}
      <PunchLines day={day} />
    </>
  );
}

export function EntryLines({ entry, day, large }) {
  const { at, status, location, note } = entry.event;
  const mark = entryMark(entry, day);
  const small = large ? "body" : "detail";
  return (
    <Stack gap={2}>
      <Text
        variant={large ? "large" : "strong"}
      >{`${timeOnDay(at, day)} ${DUTY_STATUS_LABELS[status]}`}</Text>
      {location ? <Text variant={small}>{location}</Text> : null}
      {note ? <Text variant={small}>Note: {note}</Text> : null}
      {mark && (
        <Text variant="label" tone="caution">
          {mark}
        </Text>
      )}
      {entry.originals.map((original) => (
        <Text key={original.id} variant={small}>
          {originalWords(original, day)}
        </Text>
      ))}
    </Stack>
  );
}

export const Violations = ({ day }) =>
  day.violations.map((breach) => (
    <Notice
      key={breach.kind}
      tone="danger"
      icon="flag"
      text={violationLine(breach, day.timezone)}
    />
  ));

export function CertificationBadge({ day }) {
  if (day.kind !== "log" || !day.ended) return null;
  const [tone, icon] = day.needsCertifying ? ["caution", "create"] : ["good", "checkmark-circle"];
  return (
    <Badge quiet tone={tone} icon={icon} label={CERTIFICATION_LABELS[day.certification.state]} />
  );
}
