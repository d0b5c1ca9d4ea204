import { can, EQUIPMENT_PICTURES, toIso, toUnit } from "@tih/rules";
import { sampleSignature } from "../../../rules/src/samples.js";
import { addAction } from "../../src/storage/alerts.js";
import { saveEquipment } from "../../src/storage/equipment.js";
import { STORAGE_FAILED } from "../../src/storage/localStore.js";
import { fleetData } from "../../src/storage/views.js";
import { hoursRecord, markTheRest, recordDefect, walkAround } from "../support/driver.js";

const MINOR = { itemCode: 1, defectId: "2-minor-a" };

/** Resolves to false if the storage was full. Any other error fails the run. */
async function saved(attempt) {
  try {
    await attempt;
    return true;
  } catch (error) {
    if (!error.message.startsWith(STORAGE_FAILED)) throw error;
    return false;
  }
}

const pick = (object, ...names) => Object.fromEntries(names.map((name) => [name, object[name]]));

/** The steps that make a record, by name. Each writes in `ledger` what its user was told. */
export function createSigningSteps({ world, phone, ledger, nextPhoto }) {
  const now = () => toIso(phone.clock.now());
  const user = () => phone.session().user;

  /** `carriers` are `{id, photoIds}`: a defect, and the photos that go to it. */
  async function signing(entity, expected, carriers, store) {
    const entry = ledger.begin(entity, { ...expected, author: user().id });
    for (const { id, photoIds } of carriers) {
      for (const photoId of photoIds) entry.addPhoto(id, photoId, phone.disk.photos.get(photoId));
    }
    entry.end(await saved(store()));
  }

  const add = (entity, record, expected = record) =>
    signing(entity, expected, [], () => phone.core.records.add(entity, record));

  const addHours = (entity, fields) => add(entity, hoursRecord(phone, entity, fields));

  /** For a function of the app that makes the record's id itself. */
  const withId = (id) => ({ ...phone.core, newId: () => id });

  const addDefect = (core, slot, { photos, stillThere, minor }) =>
    saved(
      recordDefect(core, slot, {
        ...(minor && MINOR),
        note: core.newId(),
        photos: Array.from({ length: photos }, nextPhoto),
        continuesDefectId: (stillThere && phone.openDefects()[0]?.id) || null,
      }),
    );

  /** `times` are the fields that a correction or a withdrawal repeats. */
  function mend(entity, original, mends, ...times) {
    const withdrawn = mends === "withdraws";
    const repeated = pick(original, ...times);
    if (withdrawn && repeated.inAt) repeated.outAt = repeated.inAt;
    const mending = { ...repeated, editedFrom: original.id, recordedAt: now() };
    const record = hoursRecord(phone, entity, { ...mending, withdrawn });
    return add(entity, record, { id: record.id, ...mending });
  }

  return {
    async inspect({ truck, defects, resume }) {
      const { core } = phone;
      const started = core.drafts.get("inspection")?.startedAt;
      if (!resume || !(Math.abs(phone.clock.now() - started) < 600_000)) {
        await walkAround(core, world.trucks[truck], { odometerKm: ledger.entries.length });
      }
      for (const defect of defects) await addDefect(core, "inspection", defect);
      await markTheRest(core);
      const draft = core.drafts.get("inspection");
      const signature = { ...sampleSignature, width: 320 + ledger.entries.length };
      const expected = {
        ...pick(draft, "id", "odometerKm", "location", "units", "defects"),
        signature,
      };
      await signing("inspection", { ...expected, signedAt: now() }, draft.defects, () =>
        core.drafts.sign(signature),
      );
    },

    async roadDefect({ defect }) {
      const { core } = phone;
      const [report] = phone.inspections();
      if (!report) return;
      if (!core.drafts.get("road")?.defects.length) {
        await core.drafts.startRoadDefect(report, report.units[0]);
        await addDefect(core, "road", defect);
      }
      const { defects, inspectionId, marks } = core.drafts.get("road");
      const foundAt = toIso(marks[defects[0].itemCode].at);
      const expected = { ...defects[0], inspectionId, foundAt };
      await signing("defect", expected, defects, core.drafts.submitRoadDefect);
    },

    dutyEvent({ mends, noteLength }) {
      const last = phone.hours().dutyEvents.at(-1);
      if (last && mends !== "nothing") return mend("dutyEvent", last, mends, "at");
      return addHours("dutyEvent", { note: "n".repeat(noteLength) });
    },

    punch({ mends }) {
      const punches = phone.hours().shiftPunches;
      const { id, inAt } = punches.find((punch) => !punch.outAt) ?? {};
      if (id) return addHours("shiftPunch", { id, inAt, outAt: [inAt, now()].sort()[1] });
      if (punches.length === 0 || mends === "nothing") return addHours("shiftPunch");
      return mend("shiftPunch", punches.at(-1), mends, "inAt", "outAt");
    },

    certify: () => addHours("dayCertification"),

    priorHours() {
      const record = hoursRecord(phone, "priorHours");
      return add("priorHours", record, { ...record, days: JSON.stringify(record.days) });
    },

    equipment({ truck }) {
      const unit = toUnit(world.trucks[truck]);
      const { equipment } = EQUIPMENT_PICTURES.truck[ledger.entries.length % 2];
      const id = phone.core.newId();
      return signing("unitEquipment", { id, vehicleId: unit.id, equipment }, [], () =>
        saveEquipment(withId(id), unit, equipment),
      );
    },

    async takeOver() {
      await phone.core.refresh();
      if (!phone.isSignedIn()) return undefined;
      const { currentReports = [] } = fleetData(phone.state().fleets, phone.session());
      const isOthers = ({ report }) => world.names.get(report.driverId) !== user().email;
      const { report, vehicleId } = currentReports.find(isOthers) ?? {};
      if (!report) return undefined;
      const signed = { id: phone.core.newId(), inspectionId: report.id, driverId: user().id };
      Object.assign(signed, { unitIds: [vehicleId], signedAt: now(), signature: sampleSignature });
      return add("countersignature", { ...signed, report }, signed);
    },

    async actOnDefect({ kind, photos }) {
      const { core, disk } = phone;
      const [defect] = phone.openDefects();
      if (!defect) return;
      const id = core.newId();
      const photoIds = Array.from({ length: photos }, () => core.newId());
      const fields = {
        kind: can(user(), "manageDefects") ? kind : "fixed_by_driver",
        note: id,
        photoIds,
      };
      const held = photoIds.map((photoId) => [
        "heldPhotos",
        photoId,
        { takenAt: phone.clock.now() },
      ]);
      await core.store.stage(held);
      for (const photoId of photoIds) disk.photos.set(photoId, nextPhoto());
      const expected = { id, defectId: defect.id, ...fields };
      await signing("defectAction", expected, [{ id: defect.id, photoIds }], () =>
        addAction(withId(id), defect, fields),
      );
    },

    noteException() {
      if (!can(user(), "audit")) return undefined;
      const id = phone.core.newId();
      const exception = { id, kind: "open_punch", date: now().slice(0, 10) };
      return add("exceptionNote", { id, at: now(), note: "Spoke to them", exception }, { id });
    },

    /** A user has one request, so it is not in the ledger. It must still leave the queue. */
    askForDeletion: () =>
      saved(phone.core.records.add("deletionRequest", { id: phone.core.newId(), at: now() })),
  };
}
