import { JURISDICTIONS } from "./jurisdictions.js";
import { RuleError } from "./RuleError.js";
import { capitalize, VIN_CHARS } from "./words.js";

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

/** "Truck 21", whether the fleet numbers it "21", "Unit 21" or "Truck 21". */
export function unitName({ type, unitNumber, plate }) {
  if (!unitNumber) return `Customer trailer ${plate}`;
  if (
    unitNumber
      .toLowerCase()
      .split(/[^a-z]+/)
      .includes(type)
  )
    return capitalize(unitNumber);
  return `${capitalize(type)} ${unitNumber.replace(/^unit\s+/i, "")}`;
}

/** The text by which a unit is found. */
export const unitKeywords = ({ type, unitNumber, plate, formerPlates = [], vin = "" }) =>
  [type, unitNumber, plate, ...formerPlates, vin].join(" ");

/** A VIN never has the letters O and I, so they were meant as digits. A short serial may. */
export const readVin = (vin) =>
  vin.length === VIN_CHARS ? vin.replaceAll("O", "0").replaceAll("I", "1") : vin;

/** Why a vehicle cannot have this VIN, if so. Older and home-built trailers have short serials. */
export const vinProblem = ({ type, vin }) =>
  vin.length === VIN_CHARS || (vin.length < VIN_CHARS && type === "trailer")
    ? null
    : `A VIN has ${VIN_CHARS} characters; this has ${vin.length}.`;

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
