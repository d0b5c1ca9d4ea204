import { checklistFor, LATEST_EDITION } from "./checklist.js";
import { EQUIPMENT_PICTURES } from "./equipment/choices.js";
import { MINUTE_MS, toIso, toMs } from "./time.js";

// Sample records in their wire form, for the demo fleet, the tests and the benchmarks.

export const sampleSignature = {
  width: 320,
  height: 160,
  strokes: [
    Array.from({ length: 60 }, (_, step) => [
      Math.round(40 + step * 4 + 14 * Math.cos(step * 0.8)),
      Math.round(85 - (44 - step * 0.5) * Math.sin(step * 0.8)),
    ]),
  ],
};

export const sampleDefect = (fields) => ({
  id: crypto.randomUUID(),
  itemCode: 34,
  defectId: "1-major-b",
  note: "",
  photoIds: [],
  ...fields,
});

/** A valid truck inspection. Each of `defects` is filled in, and fails its item. */
export function sampleInspection({ vehicleId, defects = [], signedAt = Date.now(), ...fields }) {
  const filled = defects.map((defect) => sampleDefect({ vehicleId, ...defect }));
  return {
    id: crypto.randomUUID(),
    vehicleId,
    trailerIds: [],
    kind: "pre",
    odometerKm: 412_330,
    location: "Mississauga yard",
    startedAt: toIso(toMs(signedAt) - 12 * MINUTE_MS),
    signedAt: toIso(signedAt),
    remarks: "",
    results: checklistFor(LATEST_EDITION, [{ type: "truck" }]).map(({ code }) => ({
      itemCode: code,
      ok: !filled.some((defect) => defect.itemCode === code),
    })),
    defects: filled,
    signature: sampleSignature,
    ...fields,
  };
}

/** The body of `POST /unit-equipment` for a unit: the usual one of its type, with `changes`. */
export const sampleEquipment = (unit, changes, at = Date.now()) => ({
  id: crypto.randomUUID(),
  vehicleId: unit.id,
  at: toIso(at),
  equipment: { ...EQUIPMENT_PICTURES[unit.type][0].equipment, ...changes },
});
