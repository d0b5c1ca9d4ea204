import { readVin, unitName } from "../units.js";
import { searchable } from "../words.js";

// A retired vehicle's plate and unit number can pass to its successor. Its VIN cannot.
function keysOf(vehicle) {
  const key = (field, label, value) => ({ field, label, key: `${field} ${value}` });
  const inService = [
    key("unitNumber", "unit number", searchable(vehicle.unitNumber)),
    // "21", "#21" and "Truck 21" are one truck to a driver.
    key("unitNumber", "unit number", searchable(unitName(vehicle)).replace(/[\s#]+/g, " ")),
    key("plate", "plate", `${vehicle.jurisdiction} ${vehicle.plate}`),
  ];
  return [...(vehicle.active ? inService : []), key("vin", "VIN", readVin(vehicle.vin))];
}

/** Vehicles, by each value that no two of a fleet may share. */
export class VehicleRegister {
  #holders = new Map();

  constructor(vehicles) {
    for (const vehicle of vehicles) this.add(vehicle);
  }

  add(vehicle) {
    for (const { key } of keysOf(vehicle)) this.#holders.set(key, vehicle);
  }

  /** `{field, other, message}` for each value of `vehicle` that is taken, and that `before` lacked. */
  clashes(vehicle, before) {
    const held = before ? keysOf(before).map(({ key }) => key) : [];
    return keysOf(vehicle)
      .filter(({ key }) => this.#holders.has(key) && !held.includes(key))
      .map(({ field, label, key }) => {
        const other = this.#holders.get(key);
        const name = other.active ? unitName(other) : `${unitName(other)}, which is retired,`;
        return { field, other, message: `${name} already has this ${label}.` };
      });
  }
}
