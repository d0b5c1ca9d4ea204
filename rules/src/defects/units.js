import { customerTrailer, customerTrailerFromId, isTrailer, toUnit } from "../units.js";

/** The id that drivers give this trailer while it is not on the roster. */
export const customerIdOf = (unit) => (isTrailer(unit) ? customerTrailer(unit).id : undefined);

/** A customer's trailer that has been added to the roster goes by two ids. */
export const isSameUnit = (a, b) =>
  a.id === b.id || a.id === customerIdOf(b) || b.id === customerIdOf(a);

/** A defect on a customer's trailer, moved to the roster's entry for that trailer if it has one. */
export function onRosterUnit(defect, vehicles) {
  const signedId = defect.unit.id;
  const entry =
    customerTrailerFromId(signedId) && vehicles.find((it) => customerIdOf(it) === signedId);
  if (!entry || ![signedId, entry.id].includes(defect.vehicleId)) return defect;
  return { ...defect, vehicleId: entry.id, unit: { ...defect.unit, ...toUnit(entry) } };
}

const isOn = (defect, unit) =>
  defect.vehicleId === unit.id || Boolean(defect.unit && isSameUnit(defect.unit, unit));

/** The defects that are on these units, each under the id by which `units` knows its unit. */
export const defectsOn = (defects, units) =>
  defects.flatMap((defect) => {
    const unit = units.find((it) => isOn(defect, it));
    if (!unit) return [];
    return unit.id === defect.vehicleId ? defect : { ...defect, vehicleId: unit.id };
  });

/** A function that says whether a unit has any of these defects, quick enough for a whole fleet. */
export function hasAnyOf(defects) {
  const byId = new Map();
  for (const defect of defects) {
    const { vehicleId, unit } = defect;
    for (const id of new Set([vehicleId, unit?.id, unit && customerIdOf(unit)].filter(Boolean))) {
      if (!byId.has(id)) byId.set(id, []);
      byId.get(id).push(defect);
    }
  }
  return (unit) =>
    [unit.id, customerIdOf(unit)].some((id) => byId.get(id)?.some((it) => isOn(it, unit)));
}
