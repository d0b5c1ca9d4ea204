import { formatDate, plural, RETENTION_MONTHS } from "@tih/rules";
import { LabelValue } from "../ui/Card.js";
import { Text } from "../ui/Text.js";

const { inspections, hours, repairs } = RETENTION_MONTHS;

export const WHAT_IS_ERASED =
  "The account closes, and its e-mail address, password and licence number are erased at once.\n\n" +
  `The law has the fleet keep inspection reports for ${inspections} months, hours records for ` +
  `${hours} months and repair records for ${repairs / 12} years. Each is then erased ` +
  "automatically, and last of all the name.";

const erasedBy = (date) => (date ? `Erased by ${formatDate(date)}` : "None held");

/** When the records of a deletion request go. */
export const ErasureDates = ({ request }) => (
  <>
    <LabelValue label="Inspection reports" value={erasedBy(request.inspectionsErasedBy)} />
    <LabelValue label="Hours records" value={erasedBy(request.hoursErasedBy)} />
    <LabelValue label="Reports with a repair" value={erasedBy(request.repairsErasedBy)} />
    {request.openDefects > 0 && (
      <Text>
        {`${plural(request.openDefects, "open defect")}: kept until repaired, and for ${repairs / 12} years after that.`}
      </Text>
    )}
  </>
);
