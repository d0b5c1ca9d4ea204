import { useMutation } from "@tanstack/react-query";
import { dateOf, formatDateTime, timeOnDay } from "@tih/rules";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { ErrorNotice, Notice } from "../ui/Notice.js";

/** Asks which of its two out times is right, for a punch that was closed on two devices. */
export function DisputedPunch({ punch }) {
  const timezone = useTimezone();
  const { pickOutTime } = useHoursActions();
  const picking = useMutation({ mutationFn: (outAt) => pickOutTime(punch, outAt) });
  if (!punch) return null;
  const day = { date: dateOf(punch.inAt, timezone), timezone };
  return (
    <Notice
      tone="caution"
      icon="time"
      text={`You punched in ${formatDateTime(punch.inAt, timezone)}, and punched out on two devices. When did that shift end?`}
    >
      <ButtonRow>
        {[punch.otherOutAt, punch.outAt].map((outAt) => (
          <Button
            key={outAt}
            label={timeOnDay(outAt, day)}
            look="outline"
            tone="caution"
            style={share}
            held={picking.isPending}
            onPress={() => picking.mutate(outAt)}
          />
        ))}
      </ButtonRow>
      <ErrorNotice error={picking.error} />
    </Notice>
  );
}
