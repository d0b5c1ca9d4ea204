import { majorFirst } from "../inspection/validity.js";
import { sortKey } from "../words.js";

const compareText = (a, b) => (a > b) - (a < b);

/**
 * The lists that the phones of a fleet hold, the same for each user who gets them.
 *
 * key        when a row changes, the server sends again all the rows that share this field
 * order      compares two rows, to keep the phone's copy sorted
 * access     the verb that a user needs to get the list, if not everyone does
 * withFleet  it depends on a setting, and is sent whole when the fleet changes
 */
export const FLEET_LISTS = {
  currentReports: { key: "vehicleId", access: "drive", withFleet: true },
  equipment: { key: "vehicleId" },
  vehicles: {
    key: "id",
    order: (a, b) => compareText(sortKey(a.unitNumber), sortKey(b.unitNumber)),
  },
  openDefects: { key: "id", order: (a, b) => majorFirst(a, b) },
  alerts: { key: "id", access: "manageDefects" },
  repairs: { key: "vehicleId", order: (a, b) => compareText(a.id, b.id) },
};

/** A list with `rows` in place of those that have one of `keys`, which may be "all". */
export function replaceRows(list, held, rows, keys) {
  const { key, order } = FLEET_LISTS[list];
  const replaced = new Set(keys);
  const kept = keys === "all" ? [] : held.filter((row) => !replaced.has(row[key]));
  return [...kept, ...rows].sort((a, b) => order?.(a, b) || compareText(a[key], b[key]));
}
