import {
  awaitedCycleLine,
  CYCLE_NAMES,
  DUTY_STATUS_LABELS,
  formatMinutes,
  HOURS_LIMIT_LABELS,
  isOnDuty,
  timeOnDay,
} from "@tih/rules";
import { StyleSheet, View } from "react-native";
import { isExempt } from "../../hooks/useHours.js";
import { useSession } from "../../hooks/useSession.js";
import { Card } from "../ui/Card.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

function presentState({ status, since, openPunch }, user) {
  if (openPunch) return { title: "Punched in", since: openPunch.inAt };
  if (isExempt(user) && !isOnDuty(status)) return { title: "Punched out", since };
  return { title: DUTY_STATUS_LABELS[status], since };
}

/** The duty status or punch state, and when it began. */
export function PresentState({ summary }) {
  const { user, fleet } = useSession();
  const { title, since } = presentState(summary, user);
  const today = { date: summary.date, timezone: fleet.timezone };
  return (
    <Fill>
      <Text variant="heading">{title}</Text>
      {since && <Text variant="detail">Since {timeOnDay(since, today)}</Text>}
    </Fill>
  );
}

const Figure = ({ label, minutes, tone }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${formatMinutes(minutes)}`}
    style={styles.figure}
  >
    <Text variant="detail">{label}</Text>
    <Text variant="strong" tone={tone}>
      {formatMinutes(minutes)}
    </Text>
  </View>
);

export function Figures({ summary }) {
  const tone = summary.exceeded.length > 0 ? "danger" : summary.warning ? "caution" : undefined;
  return (
    <Row wrap>
      <Figure label="Driving left" minutes={summary.drivingRemainingMin} tone={tone} />
      <Figure label="On duty left" minutes={summary.onDutyRemainingMin} />
      <Figure label="Cycle left" minutes={summary.cycleRemainingMin} />
    </Row>
  );
}

export function HoursLeft({ summary }) {
  const awaited = summary.awaitedCycle && awaitedCycleLine(summary);
  const first = `First limit: ${HOURS_LIMIT_LABELS[summary.firstLimit]}.`;
  return (
    <Card>
      <Row>
        <PresentState summary={summary} />
      </Row>
      <Figures summary={summary} />
      <Text variant="detail">
        {[first, summary.assumption, `${CYCLE_NAMES[summary.cycle]}.`, awaited]
          .filter(Boolean)
          .join(" ")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
