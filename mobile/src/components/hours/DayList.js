import { useNavigation } from "@react-navigation/native";
import { formatDate, plural } from "@tih/rules";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../ui/Badge.js";
import { Card, Divider } from "../ui/Card.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { CertifyButton } from "./CertifyButton.js";
import { CertificationBadge, DayTotals, PunchLines, Violations } from "./DayParts.js";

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
    <PunchLines day={day} variant="detail" />
    <Violations day={day} />
  </Stack>
);

/** Days in a list. A day of the logbook opens, and can be certified from here. */
export const DayList = ({ title, days, empty }) => (
  <Card title={title}>
    {days.length === 0 && <Text variant="detail">{empty}</Text>}
    {days.map((day, index) => (
      <Fragment key={day.date}>
        {index > 0 && <Divider />}
        {day.kind === "log" ? <LoggedDay day={day} /> : <UnloggedDay day={day} />}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: 8 },
  spaced: { gap: 4 },
});
