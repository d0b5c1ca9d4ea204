import { isOnDuty } from "@tih/rules";
import { useState } from "react";
import { useHoursSummary } from "../../hooks/useHours.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Row } from "../ui/Row.js";
import { PresentState } from "./HoursLeft.js";
import { PunchButtons } from "./PunchButtons.js";
import { StatusSheet } from "./StatusButtons.js";

/** Lets a driver who is on duty end their shift while the rest of the app is blocked. */
export function EndShift() {
  const summary = useHoursSummary();
  const [leaving, setLeaving] = useState(false);
  if (!isOnDuty(summary.status)) return null;
  return (
    <Card>
      <Row>
        <PresentState summary={summary} />
      </Row>
      {summary.openPunch ? (
        <PunchButtons outOnly summary={summary} />
      ) : (
        <Button label="Go off duty" onPress={() => setLeaving(true)} />
      )}
      {leaving && <StatusSheet status="off" summary={summary} onClose={() => setLeaving(false)} />}
    </Card>
  );
}
