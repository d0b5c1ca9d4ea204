import { DateTimeField } from "../form/DateTimeField.js";
import { FieldRow } from "../form/FieldRow.js";

/** A list's range of dates. `from` and `to` are each a `useDateFilter`. */
export const DateFilter = ({ from, to }) => (
  <FieldRow>
    <DateTimeField label="From" {...from.field} />
    <DateTimeField
      label="To"
      error={to.date < from.date && "This is before the first date."}
      {...to.field}
    />
  </FieldRow>
);
