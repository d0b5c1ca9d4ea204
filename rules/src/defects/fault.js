import { positionKey } from "../inspection/position.js";

const SOMETHING_ELSE = "other";

/** Equal for two reports of the same unit, item, description and position. */
export const faultKey = ({ vehicleId, itemCode, defectId: descriptionId, position }) =>
  [vehicleId, itemCode, descriptionId, positionKey(position)].join("|");

/** "Still there" may leave out the earlier report's position, or give the one that it lacked. */
const saysTheSame = (report, earlier) =>
  report.severity === earlier.severity &&
  faultKey({ ...report, position: report.position ?? earlier.position }) ===
    faultKey({ ...earlier, position: earlier.position ?? report.position });

/**
 * The name that all reports of one fault share. `continued` is the report that this one continues,
 * with its own `fault`, if that is at hand. Two reports of "Something else" may mean anything, so
 * only that link joins them. A description that a later checklist classes anew is another fault.
 */
export function faultOf(report, continued) {
  if (continued && saysTheSame(report, continued)) return continued.fault;
  const thread = report.defectId === SOMETHING_ELSE ? [report.continuesDefectId ?? report.id] : [];
  return [faultKey(report), report.severity, ...thread].join("|");
}
