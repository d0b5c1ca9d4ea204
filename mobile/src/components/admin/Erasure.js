import { formatDate, RETENTION_MONTHS } from "@tih/rules";
import { LabelValue } from "../ui/Card.js";

const { inspections, hours, repairs } = RETENTION_MONTHS;

export const WHAT_IS_ERASED =
  "The account closes, and its e-mail address, password and licence number are erased at once.\n\n" +
  `The law has the fleet keep inspection reports for ${inspections} months, hours records for ` +
  `${hours} months and repair records for ${repairs / 12} years. Each is then erased ` +
  "automatically, and last of all the name.";

const erasedBy = (date) => date && `erased by ${formatDate(date)}`;

/** How many records of a deletion request are held, and when they go. */
export function ErasureDates({ request }) {
  const { held } = request;
  const groups = [
    ["Inspection reports", held.inspections, erasedBy(request.inspectionsErasedBy)],
    [
      "Reports with an open defect",
      held.withOpenDefect,
      `kept until repaired, and for ${repairs / 12} years after that`,
    ],
    ["Repair records", held.repairs, erasedBy(request.repairsErasedBy)],
    ["Hours records", held.hours, erasedBy(request.hoursErasedBy)],
  ].filter(([, count]) => count > 0);
  const total = groups.reduce((sum, [, count]) => sum + count, 0);
  return (
    <>
      <LabelValue label="Records held" value={total > 0 ? String(total) : "None"} />
      {groups.map(([label, count, until]) => (
        <LabelValue key={label} label={label} value={`${count}, ${until}`} />
      ))}
    </>
  );
}
