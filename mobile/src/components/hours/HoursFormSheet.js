import { FormSheet } from "../sheet/FormSheet.js";

/** Hours are saved on the device and queued, so their forms need no connection. */
export const HoursFormSheet = (props) => <FormSheet queued error={props.form.error} {...props} />;
