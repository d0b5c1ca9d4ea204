import {
  backdatingLine,
  CERTIFICATION_LABELS,
  clockChangeNote,
  dayParticulars,
  declaredLine,
  formatHours,
  formatMinutes,
  NOT_AN_ELD,
  violationLine,
} from "@tih/rules";
import { useSession } from "../../hooks/useSession.js";
import { Badge } from "../ui/Badge.js";
import { LabelValue } from "../ui/Card.js";
import { Notice } from "../ui/Notice.js";
import { Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { LogGrid } from "./LogGrid.js";

// The parts of one day of `dailyLogs`, shared by Log, Shift, Roadside View and the admin.

export const NotAnEld = () => <Text variant="detail">{NOT_AN_ELD}</Text>;

function totalsOf({ kind, totals, recordedMin, punchedMin, declaredMin }) {
  if (kind === "punches") return [`Total ${formatHours(punchedMin)}`];
  if (kind === "declared") return [`${formatHours(declaredMin)} on duty, as declared`];
  if (kind === "nothing") return ["No time recorded"];
  return [`Driving ${formatMinutes(totals.driving)}`, `On duty ${formatMinutes(recordedMin)}`];
}

export const DayTotals = ({ day, variant }) => (
  <Row wrap style={{ columnGap: 18, rowGap: 0 }}>
    {[...totalsOf(day), declaredLine(day)].filter(Boolean).map((total, index) => (
      <Text key={index} variant={variant}>
        {total}
      </Text>
    ))}
  </Row>
);

export function DayGraph({ day, large }) {
  const note = clockChangeNote(day);
  return (
    <>
      <LogGrid day={day} large={large} />
      <DayTotals day={{ ...day, kind: "log" }} variant={large ? "large" : "body"} />
      {note && <Text variant="label">{note}</Text>}
      {day.punchedMin > 0 && <Text variant="label">Punched time is shown as on duty.</Text>}
    </>
  );
}

/** Whose day it was and under what settings, with any backdating that reaches it. */
export function DayParticulars({ day, large }) {
  const { fleet } = useSession();
  return (
    <>
      {dayParticulars(day, fleet.name).map(([label, value]) => (
        <LabelValue key={label} large={large} label={label} value={value} />
      ))}
      {day.backdatings.map((change, index) => (
        <Text key={index} variant="label" tone="caution">
          {backdatingLine(change, day.timezone)}
        </Text>
      ))}
    </>
  );
}

export const Violations = ({ day }) =>
  day.breaches.map((breach) => (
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
