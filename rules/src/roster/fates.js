import { readVin, unitName } from "../units.js";
import { searchable } from "../words.js";
import { ROSTER_FIELDS } from "./columns.js";
import { VehicleRegister } from "./register.js";

// What becomes of each row of `readRoster`. Its `fate` is "new", "existing" or "refused", and its
// `remarks` say why. An import only adds: what is on the roster already is never changed.

const refused = (remarks) => ({ fate: "refused", remarks });

const differences = (kind, fields, other, compared) =>
  compared
    .filter(
      (field) => fields[field] && searchable(fields[field]) !== searchable(other[field] ?? ""),
    )
    .map((field) => ROSTER_FIELDS[kind][field].label.toLowerCase());

/** `other` is the same vehicle or person, on the roster or on an earlier `line` of the file. */
function again(other, differing, gone) {
  const what = differing.join(" and ");
  if (other.line) {
    return what
      ? refused([`This repeats line ${other.line} with another ${what}.`])
      : { fate: "existing", remarks: [`This repeats line ${other.line}.`] };
  }
  const remarks = [what && `The roster has another ${what}, which is kept.`, !other.active && gone];
  return { fate: "existing", remarks: remarks.filter(Boolean), existing: other };
}

const judge = (rows, fateOf) =>
  rows.map(({ line, fields, causes }) => ({
    line,
    fields,
    ...(causes.length > 0 ? refused(causes) : fateOf({ ...fields, line, active: true })),
  }));

export function vehicleFates(rows, vehicles) {
  const register = new VehicleRegister(vehicles);
  return judge(rows, (vehicle) => {
    const clashes = register.clashes(vehicle);
    if (clashes.length === 0) {
      register.add(vehicle);
      return { fate: "new", remarks: [] };
    }
    const same = clashes.map(({ other }) => other).find(({ vin }) => readVin(vin) === vehicle.vin);
    // A VIN under another number and another plate was more likely copied than re-registered.
    if (same && (same.plate === vehicle.plate || unitName(same) === unitName(vehicle))) {
      const compared = ["unitNumber", "plate", "jurisdiction", "type"];
      return again(same, differences("vehicles", vehicle, same, compared), "It is retired.");
    }
    const remarks = clashes.map(({ other, message }) =>
      other.line ? `Line ${other.line}: ${message}` : message,
    );
    return refused([...new Set(remarks)]);
  });
}

/** `holders` are the users of any fleet who have one of the rows' e-mail addresses. */
export function driverFates(rows, holders, fleetId) {
  const byEmail = new Map(holders.map((user) => [user.email, user]));
  return judge(rows, (driver) => {
    const other = byEmail.get(driver.email);
    if (!other) {
      byEmail.set(driver.email, driver);
      return { fate: "new", remarks: [] };
    }
    if (!other.line && other.fleetId !== fleetId) {
      return refused(["Someone in another fleet already has this e-mail address."]);
    }
    const differing = differences("drivers", driver, other, ["name", "licenceNumber"]);
    return again(other, differing, "They are deactivated.");
  });
}

const FATE_LABELS = { new: "New", existing: "Already there", refused: "Refused" };

export const fateLabel = (fate) => FATE_LABELS[fate];

/** A row's values in a line of text. */
export const rosterLine = (kind, fields) =>
  Object.keys(ROSTER_FIELDS[kind])
    .map((field) => fields[field])
    .filter(Boolean)
    .join(" · ");
