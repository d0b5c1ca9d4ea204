import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { Button, ButtonRow } from "../ui/Button.js";
import { ErrorNotice } from "../ui/Notice.js";
import { OutTimeButton } from "./ForgottenPunch.js";

/** Two buttons and not one that toggles, so that a double tap cannot punch in and out. */
export function PunchButtons({ summary: { openPunch, runningPunch } }) {
  const { punchIn, punchOut } = useHoursActions();
  const punching = useMutation({ mutationFn: (punch) => (punch ? punchOut(punch) : punchIn()) });
  const out = { label: "Punch Out", icon: "log-out", style: styles.half };
  return (
    <>
      <ErrorNotice error={punching.error} />
      <ButtonRow>
        <Button
          label="Punch In"
          icon="log-in"
          disabled={Boolean(runningPunch)}
          style={styles.half}
          onPress={() => punching.mutate(null)}
        />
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
