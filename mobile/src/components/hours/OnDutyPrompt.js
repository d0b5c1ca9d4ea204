import { useMutation } from "@tanstack/react-query";
import { isOnDuty } from "@tih/rules";
import { useState } from "react";
import { isExempt, useHoursSummary } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useSession } from "../../hooks/useSession.js";
import { TARGET } from "../../styles/theme.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Icon } from "../ui/Icon.js";
import { ErrorNotice } from "../ui/Notice.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { useFirstEntry } from "./FirstEntry.js";
import { OutTimeButton } from "./ForgottenPunch.js";
import { PresentState } from "./HoursLeft.js";
import { StatusSheet } from "./StatusButtons.js";

const BESIDE_BUTTON = { flexBasis: 150, flexGrow: 1 };

const Prompt = ({ error, children }) => (
  <Card style={{ paddingVertical: 8 }}>
    <Row wrap spread style={{ minHeight: TARGET }}>
      {children}
    </Row>
    <ErrorNotice error={error} />
  </Card>
);

/** The truck has moved since the last entry, so this change asks for the location. */
function StillDriving({ summary }) {
  const [changing, setChanging] = useState(false);
  return (
    <Prompt>
      <Text variant="label">Your log says Driving.</Text>
      <Button label="Go on duty" look="outline" onPress={() => setChanging(true)} />
      {changing && (
        <StatusSheet status="on_not_driving" summary={summary} onClose={() => setChanging(false)} />
      )}
    </Prompt>
  );
}

/** Inspecting is on-duty time. The row stays after its tap, so that the form below does not jump. */
export function OnDutyPrompt() {
  const { user } = useSession();
  const summary = useHoursSummary();
  const { punchIn, changeStatus } = useHoursActions();
  const { status, location, openPunch, runningPunch } = summary;
  const exempt = isExempt(user);
  const starting = useMutation({
    mutationFn: () => (exempt ? punchIn() : changeStatus({ status: "on_not_driving", location })),
  });
  const [statusAtFirst] = useState(status);
  const { afterAsking, question } = useFirstEntry();

  if (question) return <Card>{question}</Card>;
  if (openPunch && !runningPunch) {
    return (
      <Prompt>
        <Text variant="label">Your last shift is still open.</Text>
        <OutTimeButton punch={openPunch} look="outline" />
      </Prompt>
    );
  }
  if (!exempt && status === "driving") return <StillDriving summary={summary} />;
  if (exempt ? !openPunch : !isOnDuty(status)) {
    return (
      <Prompt error={starting.error}>
        <Fill style={BESIDE_BUTTON}>
          <Text variant="label">{exempt ? "You are punched out." : "You are off duty."}</Text>
          {!exempt && location ? <Text variant="detail">{`At ${location}`}</Text> : null}
        </Fill>
        <Button
          label={exempt ? "Punch In" : "Go on duty"}
          look="outline"
          held={starting.isPending}
          onPress={() => afterAsking(starting.mutate)}
        />
      </Prompt>
    );
  }
  if (starting.isIdle && status === statusAtFirst) return null;
  return (
    <Prompt>
      <Icon name="checkmark-circle" tone="good" />
      <PresentState summary={summary} />
    </Prompt>
  );
}
