import {
  EQUIPMENT_PICTURES,
  inspectionSchema,
  LATEST_EDITION,
  resolveUnits,
  sealInspection,
} from "../../src/index.js";

const unit = (type, unitNumber) => ({
  id: type,
  type,
  unitNumber,
  plate: `AB${unitNumber}`,
  jurisdiction: "ON",
});

export const truck = unit("truck", "101");
export const trailer = unit("trailer", "53");
export const bus = unit("bus", "7");

/** The unit with the equipment of one of its type's pictures, and `changes` to it. */
export function fitted(bare, title, changes) {
  const { equipment } = EQUIPMENT_PICTURES[bare.type].find((picture) => picture.title === title);
  return { ...bare, equipment: { ...equipment, ...changes } };
}

/** What the server does with an inspection in its wire form. */
export function receive(wire) {
  const record = inspectionSchema.parse({
    driverName: "Sample Driver",
    operatorName: "Sample Haulage",
    ...wire,
  });
  const units = resolveUnits(record, (id) =>
    [truck, trailer, bus].find((vehicle) => vehicle.id === id),
  );
  return sealInspection(record, { edition: LATEST_EDITION, units });
}
