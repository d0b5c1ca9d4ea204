import { fleetOf } from "./tables.js";

/**
 * A view of the fleet that is worked out once for all the screens that ask, and again only when a
 * table that it reads has changed. They share the result, so none of them may change it.
 */
export function oncePerChange(view) {
  let last = {};
  return (records, fleets, session) => {
    const fleet = fleetOf(session);
    if (last.records !== records || last.fleets !== fleets || last.fleet !== fleet) {
      last = { records, fleets, fleet, result: view(records, fleets, session) };
    }
    return last.result;
  };
}
