import {
  confirmationOf,
  doneTime,
  extensionOf,
  formatDateTime,
  isClosing,
  secondClosingNote,
  spotWords,
  timelineOf,
} from "@tih/rules";
import { View } from "react-native";
import { fixToConfirm, useSecondClosings } from "../../hooks/admin/useDefects.js";
import { useDefectActions } from "../../hooks/useDefectActions.js";
import { useSession, useTimezone } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { CloseButton } from "./CloseButton.js";

// What an admin must know or decide about one alert, above its timeline.

export function UnsentNotice({ action }) {
  const { sendAgain } = useDefectActions();
  const noun = isClosing(action) ? "Repair" : "Note";
  if (action.send.refused) {
    const title = isClosing(action) ? "Repair refused: the defect is still open" : "Note refused";
    return (
      <Notice tone="danger" title={title} text={action.send.lastError}>
        <Button label="Send again" look="outline" tone="danger" onPress={() => sendAgain(action)} />
      </Notice>
    );
  }
  const effect = isClosing(action) ? "see the defect" : "do not see it";
  return (
    <Notice
      icon="time"
      title={`${noun} waiting to send`}
      text={`Saved on this device. Drivers ${effect} until it is sent.`}
    />
  );
}

/** Reports and reopenings that came while the alert was on screen. */
export function ArrivedNotice({ news, onRead }) {
  const timezone = useTimezone();
  const lines = timelineOf(news, timezone).map(({ kind, title, by, at, note }) =>
    [
      `${kind === "report" ? "Reported again" : title} by ${by}, ${formatDateTime(at, timezone)}`,
      note,
    ]
      .filter(Boolean)
      .join(": "),
  );
  return (
    <Notice
      tone="danger"
      title="This came in while you had the defect open"
      text={[...lines, "No repair closes it until you have read it."].join("\n")}
    >
      <Button label="I have read it" look="outline" tone="danger" onPress={onRead} />
    </Notice>
  );
}

/** For a form that was opened on an open alert, which another admin has closed since. */
export function ClosedMeanwhileNotice({ history: { alert } }) {
  const { user } = useSession();
  const closing = alert.state !== "open" && alert.actions.filter(isClosing).pop();
  if (!closing || closing.authorId === user.id) return null;
  return (
    <Notice
      tone="caution"
      title={`${closing.authorName} has just closed this defect`}
      text={`${closing.note}\nIf you save yours too, both records are kept.`}
    />
  );
}

/** Offers to close in one tap a driver's fix, or a report that is dated before the last repair. */
export function OneTapNotice({ defect, history }) {
  const timezone = useTimezone();
  const fix = fixToConfirm(history);
  const button = { defect, seen: history };
  if (fix) {
    return (
      <Notice icon="hammer" title={`${fix.authorName} says this is fixed`} text={fix.note}>
        <CloseButton {...button} label="Confirm the fix" closing={confirmationOf(fix)} />
      </Notice>
    );
  }
  if (!history.beforeRepair) return null;
  const closing = history.actions.filter(isClosing).pop();
  return (
    <Notice
      tone="caution"
      title="This report is dated before the repair"
      text={`The defect was closed on ${formatDateTime(doneTime(closing), timezone)} by an admin who had not seen this report. A phone's clock can be wrong, so read it first.`}
    >
      <CloseButton {...button} label="Close with that repair" closing={extensionOf(closing)} />
    </Notice>
  );
}

/** Says which of this admin's closings met a defect that someone had closed already. */
export function SecondClosingNotice() {
  const timezone = useTimezone();
  const [closing] = useSecondClosings();
  if (!closing) return null;
  return (
    <View style={{ margin: 12, marginBottom: 0 }}>
      <Notice
        tone="caution"
        title={`Closed twice: ${spotWords(closing)}`}
        text={`${secondClosingNote(closing, timezone)} Your note: ${closing.note}`}
      >
        <Button label="Got it" look="outline" tone="caution" onPress={closing.dismiss} />
      </Notice>
    </View>
  );
}
