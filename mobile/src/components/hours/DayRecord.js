import { Divider } from "../ui/Card.js";
import { CertificationBadge, DayGraph, DayParticulars, DayTotals } from "./DayParts.js";
import { DayRecords } from "./RecordLines.js";

/** A whole day as an officer or an admin reads it. */
export const DayRecord = ({ day, asLog = day.kind === "log", large }) => (
  <>
    {asLog ? (
      <DayGraph large={large} day={day} />
    ) : (
      <DayTotals day={day} variant={large ? "large" : "body"} />
    )}
    <CertificationBadge day={day} />
    <DayRecords large={large} day={day} />
    {(asLog || day.kind === "punches" || !day.ended) && (
      <>
        <Divider />
        <DayParticulars large={large} day={day} />
      </>
    )}
  </>
);
