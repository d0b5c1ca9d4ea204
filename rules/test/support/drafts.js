import {
  checklistFor,
  draftToInspection,
  EQUIPMENT_PICTURES,
  LATEST_EDITION,
  newDraft,
} from "../../src/index.js";
import { sampleSignature } from "../../src/samples.js";
import * as units from "./units.js";

export const items = LATEST_EDITION.checklist;
export const NOW = Date.parse("2027-01-11T10:00:00Z");

/** The unit as the usual one of its type, but for `differences`. */
export const described = (unit, differences) => ({
  ...unit,
  equipment: { ...EQUIPMENT_PICTURES[unit.type][0].equipment, ...differences },
});

export const [truck, trailer, bus] = [units.truck, units.trailer, units.bus].map((unit) =>
  described(unit),
);

export const start = (rig = [truck], fields) =>
  newDraft({
    id: crypto.randomUUID(),
    now: NOW,
    checklistVersion: 1,
    units: rig,
    kind: "pre",
    location: "Yard",
    odometerKm: rig[0].type === "trailer" ? null : 1000,
    ...fields,
  });

/** The draft as the server seals it. */
export const sign = (draft, now = NOW) =>
  units.receive({
    ...draftToInspection(draft, checklistFor(LATEST_EDITION, draft.units), now),
    signature: sampleSignature,
  });
