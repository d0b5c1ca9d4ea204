// What a unit is fitted with: `{body, brakes, fuelTanks, coupling, axles, odometerUnit, lift}`.
// `axles` runs from the front, each "single" or "dual". `coupling` is what the unit tows with.

export const MOST_AXLES = 9;

/** Each answer that is one of a few, with its words. */
export const EQUIPMENT_CHOICES = {
  body: {
    tractor: "Tractor",
    straight: "Straight truck",
    van: "Van or pickup",
    bus: "Bus",
    semi: "Semi-trailer",
    tag: "Tag trailer",
    dolly: "Dolly",
  },
  brakes: { air: "Air", hydraulic: "Hydraulic", electric: "Electric", none: "None" },
  fuelTanks: { left: "Left", right: "Right", both: "Both", none: "None" },
  coupling: { fifth_wheel: "Fifth wheel", hitch: "Hitch", none: "None" },
  odometerUnit: { km: "Kilometres", mi: "Miles" },
};

const POWER_UNIT = { brakes: ["air", "hydraulic"], leastAxles: 2 };

/** What each type of unit can have. */
export const EQUIPMENT_RANGE = {
  truck: { ...POWER_UNIT, body: ["tractor", "straight", "van"] },
  bus: { ...POWER_UNIT, body: ["bus"] },
  trailer: {
    body: ["semi", "tag", "dolly"],
    brakes: Object.keys(EQUIPMENT_CHOICES.brakes),
    leastAxles: 1,
  },
};

const picture = (title, body, brakes, fuelTanks, coupling, axles) => ({
  title,
  equipment: { body, brakes, fuelTanks, coupling, axles, odometerUnit: "km", lift: false },
});

/** The usual units of each type, commonest first: where an answer starts from. */
export const EQUIPMENT_PICTURES = {
  truck: [
    picture("Tractor", "tractor", "air", "both", "fifth_wheel", ["single", "dual", "dual"]),
    picture("Straight truck", "straight", "air", "left", "none", ["single", "dual"]),
    picture("Van or pickup", "van", "hydraulic", "left", "none", ["single", "single"]),
  ],
  bus: [
    picture("Coach", "bus", "air", "right", "none", ["single", "dual", "single"]),
    picture("Two-axle bus", "bus", "air", "right", "none", ["single", "dual"]),
    picture("Shuttle", "bus", "hydraulic", "left", "none", ["single", "dual"]),
  ],
  trailer: [
    picture("Tandem trailer", "semi", "air", "none", "none", ["dual", "dual"]),
    picture("Tridem trailer", "semi", "air", "none", "none", ["dual", "dual", "dual"]),
    picture("Dolly", "dolly", "air", "none", "fifth_wheel", ["dual"]),
    picture("Tag trailer", "tag", "electric", "none", "none", ["single", "single"]),
  ],
};

/** What is drawn for a unit: its own equipment, or the usual one of its type until that is known. */
export const drawnEquipment = (unit) =>
  unit.equipment ?? EQUIPMENT_PICTURES[unit.type][0].equipment;

/** The first thing that a unit of this type cannot have, as `{field, message}`, or null. */
export function equipmentProblem(equipment, type) {
  const range = EQUIPMENT_RANGE[type];
  const field = ["body", "brakes"].find((part) => !range[part].includes(equipment[part]));
  if (field) {
    return { field, message: `A ${type}'s ${field} must be one of: ${range[field].join(", ")}.` };
  }
  if (equipment.axles.length < range.leastAxles) {
    return { field: "axles", message: `A ${type} has at least ${range.leastAxles} axles.` };
  }
  return null;
}
