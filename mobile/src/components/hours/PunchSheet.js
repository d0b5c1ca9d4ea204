import { checkInTime, checkPunchCorrection, dateTimeFields } from "@tih/rules";
import { useHoursSummary } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Text } from "../ui/Text.js";
import { WhenFields } from "./EntryFields.js";
import { MendSheet } from "./MendSheet.js";
import { ShiftLength } from "./ShiftLength.js";

const InFields = ({ form }) => (
  <WhenFields form={form} within="in" dateLabel="In date" timeLabel="In time" />
);

const EndedFields = ({ form }) => (
  <>
    <InFields form={form} />
    <WhenFields form={form} within="out" dateLabel="Out date" timeLabel="Out time" />
    <ShiftLength form={form} />
  </>
);

const RunningFields = ({ form }) => (
  <>
    <InFields form={form} />
    <ShiftLength form={form} />
    <Text variant="detail">You stay punched in. The rest of the shift gets a line of its own.</Text>
  </>
);

export function PunchCorrectionSheet({ listed: { punch, originals }, onClose }) {
  const timezone = useTimezone();
  const { addPunch, mendRunningPunch } = useHoursActions();
  const { inAt, outAt } = (punch.withdrawn && originals[originals.length - 1]) || punch;
  const correction =
    useHoursSummary().runningPunch?.id === punch.id
      ? { check: checkInTime, Fields: RunningFields, save: mendRunningPunch }
      : { check: checkPunchCorrection, Fields: EndedFields, save: addPunch };
  return (
    <MendSheet
      noun="punch"
      original={punch}
      values={{
        in: dateTimeFields(inAt, timezone),
        out: dateTimeFields(outAt ?? inAt, timezone),
        confirmedMin: null,
      }}
      {...correction}
      onClose={onClose}
    />
  );
}
