import { dayAtRoadside, formatDate, PREVIOUS_DAYS } from "@tih/rules";
import { useState } from "react";
import { isExempt, useRecentDays } from "../../hooks/useHours.js";
import { useSession } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Card, Divider, LabelValue } from "../ui/Card.js";
import { Text } from "../ui/Text.js";
import { NotAnEld } from "./DayParts.js";
import { DayRecord } from "./DayRecord.js";

/** The earlier days wait for a tap, so that Roadside View opens quickly. */
export function RoadsideHours({ nameOf }) {
  const { user, fleet } = useSession();
  const [showAll, setShowAll] = useState(false);
  const days = useRecentDays(showAll ? PREVIOUS_DAYS : 0);
  const [today, ...previous] = days.map((day) => dayAtRoadside(day, nameOf));
  const exempt = isExempt(today);
  return (
    <>
      <Card title={`${exempt ? "160 km record" : "Daily log"}: ${formatDate(today.date)}`}>
        <DayRecord large day={today} asLog={!exempt || today.kind === "log"} />
        <Divider />
        <LabelValue large label="Driver" value={user.name} />
        <Text variant="detail">Times are in {fleet.timezone}.</Text>
        <NotAnEld />
      </Card>
      {!showAll && (
        <Button label="Show the previous 14 days" look="outline" onPress={() => setShowAll(true)} />
      )}
      {previous.map((day) => (
        <Card key={day.date} title={formatDate(day.date)}>
          <DayRecord large day={day} />
        </Card>
      ))}
    </>
  );
}
