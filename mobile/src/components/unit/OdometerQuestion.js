import { ConfirmSheet } from "../sheet/ConfirmSheet.js";

/** Asks about a reading that `odometerDoubt` has a `doubt` of. */
export const OdometerQuestion = ({ doubt, onConfirm, onClose }) => (
  <ConfirmSheet
    title="Check the odometer"
    text={doubt}
    cancelLabel="Change it"
    confirmLabel="It is right"
    onConfirm={onConfirm}
    onClose={onClose}
  />
);
