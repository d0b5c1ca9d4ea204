import { findInspection, pageOfInspections } from "../data/inspections.js";
import { errors } from "../errors.js";
import { periodOf } from "./periods.js";
import { scopeOf } from "./scope.js";
import { isHandedTo } from "./takeOvers.js";

export async function getInspection(context, caller, id) {
  const { fleetId, driverId } = scopeOf(caller);
  const inspection = await findInspection(context.db, { fleetId }, id);
  const mayRead = inspection && (!driverId || (await isHandedTo(context, caller, inspection)));
  if (!mayRead) throw errors.notFound("inspection");
  return inspection;
}

export function searchInspections({ db }, caller, { driverId, vehicleId, from, to, ...page }) {
  const scope = scopeOf(caller);
  if (scope.driverId && driverId && driverId !== scope.driverId) return { items: [], next: null };
  const onlyDriver = scope.driverId ?? driverId;
  const filter = {
    fleetId: scope.fleetId,
    driverIds: onlyDriver && [onlyDriver],
    withTakenOver: true,
    vehicleIds: vehicleId && [vehicleId],
    ...periodOf({ from, to }, caller.timezone),
  };
  return pageOfInspections(db, filter, page);
}
