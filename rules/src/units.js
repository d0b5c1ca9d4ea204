import { JURISDICTIONS } from "./jurisdictions.js";
import { RuleError } from "./RuleError.js";
import { capitalize } from "./words.js";

export const UNIT_TYPES = ["truck", "trailer", "bus"];

export const isTrailer = (unit) => unit.type === "trailer";

export const isPowerUnit = (unit) => !isTrailer(unit);

const CUSTOMER_ID = /^customer:([A-Z]{2}):([A-Z0-9]{1,12})$/;

/**
 * A customer's trailer has no roster row. Its id is made from its plate, so that two phones that
 * are both offline name it alike and its open defects follow it from driver to driver.
 */
export const customerTrailer = ({ plate, jurisdiction }) => ({
  id: `customer:${jurisdiction}:${plate}`,
  type: "trailer",
  unitNumber: "",
  plate,
  jurisdiction,
});

export function customerTrailerFromId(id) {
  const [, jurisdiction, plate] = CUSTOMER_ID.exec(id) ?? [];
  return jurisdiction in JURISDICTIONS ? customerTrailer({ plate, jurisdiction }) : undefined;
}

/** What a record keeps of a vehicle. */
export const toUnit = ({ id, type, unitNumber, plate, jurisdiction }) => ({
  id,
  type,
  unitNumber,
  plate,
  jurisdiction,
});

export const unitName = (unit) =>
  unit.unitNumber
    ? `${capitalize(unit.type)} ${unit.unitNumber}`
    : `Customer trailer ${unit.plate}`;

export const unitPlate = (unit) => `${unit.plate} (${JURISDICTIONS[unit.jurisdiction]})`;

/**
 * The units on an incoming record, as they were at signing where the record says so and as they
 * are now otherwise. `findVehicle` looks only in the driver's fleet, retired vehicles included.
 */
export function resolveUnits({ vehicleId, trailerIds, units = [] }, findVehicle) {
  return [vehicleId, ...trailerIds].map((id, position) => {
    const customer = customerTrailerFromId(id);
    if (customer) return customer;
    const vehicle = findVehicle(id);
    if (!vehicle) {
      const field = position === 0 ? "vehicleId" : `trailerIds.${position - 1}`;
      throw new RuleError(field, "This unit is not in your fleet.");
    }
    return toUnit({ ...vehicle, ...units.find((unit) => unit.id === id) });
  });
}
