import { customerTrailer, customerTrailerFromId, isTrailer } from "../units.js";

/** The id that drivers give this trailer while it is not on the roster. */
export const customerIdOf = (unit) => (isTrailer(unit) ? customerTrailer(unit).id : undefined);

/** A customer's trailer that has been added to the roster goes by two ids. */
export const isSameUnit = (a, b) =>
  a.id === b.id || a.id === customerIdOf(b) || b.id === customerIdOf(a);

/** The roster's own entry for a customer's trailer, if it has one by now. */
export const adopterOf = (unitId, vehicles) =>
  customerTrailerFromId(unitId) && vehicles.find((vehicle) => customerIdOf(vehicle) === unitId);

const isOn = (defect, unit) =>
  defect.vehicleId === unit.id || Boolean(defect.unit && isSameUnit(defect.unit, unit));

/** The defects that are on these units, each under the id by which `units` knows its unit. */
export const defectsOn = (defects, units) =>
  defects.flatMap((defect) => {
    const unit = units.find((it) => isOn(defect, it));
    if (!unit) return [];
    return unit.id === defect.vehicleId ? defect : { ...defect, vehicleId: unit.id };
  });
