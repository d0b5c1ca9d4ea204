import { useNavigation } from "@react-navigation/native";
import { formatDate, LIMITS, plural, PREVIOUS_DAYS } from "@tih/rules";
import { Fragment, useState } from "react";
import { StyleSheet } from "react-native";
import { useAfterPaint } from "../../hooks/useAfterPaint.js";
import { useRecentDays } from "../../hooks/useHours.js";
import { Badge } from "../ui/Badge.js";
import { Button } from "../ui/Button.js";
import { Card, Divider } from "../ui/Card.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { CertifyButton } from "./CertifyButton.js";
import { CertificationBadge, DayTotals, Violations } from "./DayParts.js";
import { EditablePunch } from "./EditableRecords.js";

const DayHeading = ({ day }) => (
  <>
    <Text variant="strong">{formatDate(day.date)}</Text>
    <DayTotals day={day} variant={day.kind === "punches" ? "body" : "detail"} />
  </>
);

function LoggedDay({ day }) {
  const navigation = useNavigation();
  const { length: violations } = day.violations;
  return (
    <Stack>
      <Touch style={styles.link} onPress={() => navigation.navigate("LogDay", { date: day.date })}>
        <Fill style={styles.spaced}>
          <DayHeading day={day} />
          <CertificationBadge day={day} />
          {violations > 0 && (
            <Badge tone="danger" icon="flag" label={plural(violations, "violation")} />
          )}
        </Fill>
        <Icon name="chevron-forward" />
      </Touch>
      {day.needsCertifying && <CertifyButton day={day} look="outline" />}
    </Stack>
  );
}

const UnloggedDay = ({ day }) => (
  <Stack gap={2}>
    <DayHeading day={day} />
    {day.punches.map((listed) => (
      <EditablePunch key={listed.punch.id} listed={listed} day={day} />
    ))}
    <Violations day={day} />
  </Stack>
);

function Days({ withToday, empty }) {
  const [showsAll, setShowsAll] = useState(false);
  const recent = useRecentDays(LIMITS.phoneHistoryDays);
  const isListed = (day) => day.kind !== "nothing" && (withToday || day.ended);
  const all = recent.filter(isListed);
  const days = showsAll
    ? all
    : recent.filter((day, age) => isListed(day) && (age <= PREVIOUS_DAYS || day.needsCertifying));
  return (
    <>
      {days.length === 0 && <Text variant="detail">{empty}</Text>}
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider />}
          {day.kind === "log" ? <LoggedDay day={day} /> : <UnloggedDay day={day} />}
        </Fragment>
      ))}
      {days.length < all.length && (
        <Button label="Show earlier days" look="plain" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

/**
 * The previous 14 days, and any older one that is still to be certified. They are at the foot of
 * the screen, so they wait for its first frame.
 */
export const DayList = ({ title, ...list }) => (
  <Card title={title}>{useAfterPaint() && <Days {...list} />}</Card>
);

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: 8 },
  spaced: { gap: 4 },
});
