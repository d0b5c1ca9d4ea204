import { checkPunchCorrection, dateTimeFields } from "@tih/rules";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useTimezone } from "../../hooks/useSession.js";
import { WhenFields } from "./EntryFields.js";
import { MendSheet } from "./MendSheet.js";
import { ShiftLength } from "./ShiftLength.js";

const Fields = ({ form }) => (
  <>
    <WhenFields form={form} within="in" dateLabel="In date" timeLabel="In time" />
    <WhenFields form={form} within="out" dateLabel="Out date" timeLabel="Out time" />
    <ShiftLength form={form} />
  </>
);

export function PunchCorrectionSheet({ listed: { punch, originals }, onClose }) {
  const timezone = useTimezone();
  const { inAt, outAt } = (punch.withdrawn && originals[originals.length - 1]) || punch;
  return (
    <MendSheet
      noun="punch"
      original={punch}
      check={checkPunchCorrection}
      values={{
        in: dateTimeFields(inAt, timezone),
        out: dateTimeFields(outAt ?? inAt, timezone),
        confirmedMin: null,
      }}
      Fields={Fields}
      save={useHoursActions().addPunch}
      onClose={onClose}
    />
  );
}
