import { addDefect, checklistFor, markItem, remainingAnswers, toIso, toUnit } from "@tih/rules";
import { sampleSignature } from "../../../rules/src/samples.js";
import { editionOf, knownEditions } from "../../src/storage/views.js";

// What a driver does, through the same calls of the core that the screens make.

export const MAJOR = { itemCode: 34, defectId: "1-major-b" };

/** Adds a defect to the draft in a slot, with each of `photos`. Resolves to its id. */
export async function recordDefect(core, slot, { photos = [], ...fields } = {}) {
  const id = core.newId();
  await core.drafts.change(slot, (draft, now) =>
    addDefect(draft, { id, vehicleId: draft.units[0].id, ...MAJOR, ...fields }, now),
  );
  if (photos.length > 0) await core.photos.add(slot, id, async () => photos);
  return id;
}

/** Takes what the stop's button suggests, and taps OK on the rows where it suggests nothing. */
export function markTheRest(core) {
  const { editions, session } = core.store.getState();
  return core.drafts.change("inspection", (draft, now) => {
    const edition = editionOf(draft, knownEditions(editions, session.current));
    return remainingAnswers(draft, checklistFor(edition, draft.units)).reduce(
      (marked, [{ code }, answer = "ok"]) => markItem(marked, code, answer, now),
      draft,
    );
  });
}

/** Leaves a draft that is ready to sign. */
export async function walkAround(core, vehicle, { defects = [], odometerKm = 412_330 } = {}) {
  const units = [toUnit(vehicle)];
  await core.drafts.startInspection({ units, kind: "pre", odometerKm, location: "Milton yard" });
  for (const defect of defects) await recordDefect(core, "inspection", defect);
  await markTheRest(core);
}

export const sign = (core, signature = sampleSignature) => core.drafts.sign(signature);

/** Resolves to the signed record as the phone shows it, once the queue has had its try. */
export async function inspect(phone, vehicle, options) {
  await walkAround(phone.core, vehicle, options);
  const id = await sign(phone.core);
  await phone.settle();
  return phone.inspections().find((inspection) => inspection.id === id);
}

export async function reportRoadDefect(phone, inspection, defect) {
  await phone.core.drafts.startRoadDefect(inspection, inspection.units[0]);
  const id = await recordDefect(phone.core, "road", defect);
  await phone.core.drafts.submitRoadDefect();
  await phone.settle();
  return id;
}

const HOURS_FIELDS = {
  dutyEvent: (now) => ({ status: "driving", at: now, recordedAt: now, location: "Milton" }),
  shiftPunch: (now) => ({ inAt: now }),
  dayCertification: (now) => ({ date: now.slice(0, 10), certifiedAt: now }),
  priorHours: (now) => ({ recordedAt: now, days: [{ date: now.slice(0, 10), onDutyMin: 480 }] }),
};

export const hoursRecord = (phone, entity, fields) => ({
  id: phone.core.newId(),
  driverId: phone.session().user.id,
  ...HOURS_FIELDS[entity](toIso(phone.clock.now())),
  ...fields,
});

export async function logHours(phone, entity, fields) {
  const record = hoursRecord(phone, entity, fields);
  await phone.core.records.add(entity, record);
  await phone.settle();
  return record;
}
