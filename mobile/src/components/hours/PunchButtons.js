import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { Button, ButtonRow } from "../ui/Button.js";
import { ErrorNotice } from "../ui/Notice.js";
import { useFirstEntry } from "./FirstEntry.js";
import { OutTimeButton } from "./ForgottenPunch.js";

/** With `outOnly`, a shift can be ended and none begun. */
export function PunchButtons({ summary: { openPunch, runningPunch }, outOnly }) {
  const { punchIn, punchOut } = useHoursActions();
  const punching = useMutation({ mutationFn: (punch) => (punch ? punchOut(punch) : punchIn()) });
  const { afterAsking, question } = useFirstEntry();
  const half = { style: styles.half, held: punching.isPending };
  const out = { ...half, label: "Punch Out", icon: "log-out" };
  if (question) return question;
  return (
    <>
      <ErrorNotice error={punching.error} />
      {runningPunch && (
        <OutTimeButton label="I finished earlier" look="plain" punch={runningPunch} />
      )}
      <ButtonRow>
        {!outOnly && (
          <Button
            {...half}
            label="Punch In"
            icon="log-in"
            disabled={Boolean(runningPunch)}
            onPress={() => afterAsking(() => punching.mutate(null))}
          />
        )}
        {openPunch && !runningPunch ? (
          <OutTimeButton {...out} punch={openPunch} />
        ) : (
          <Button {...out} disabled={!runningPunch} onPress={() => punching.mutate(runningPunch)} />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexBasis: "40%", flexGrow: 1, minHeight: 64 } });
