import assert from "node:assert/strict";
import { toIso } from "@tih/rules";
import { sampleSignature } from "../../../rules/src/samples.js";
import { STORAGE_FAILED } from "../../src/storage/localStore.js";
import { hoursRecord, markTheRest, recordDefect, walkAround } from "../support/driver.js";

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

/** The steps of a schedule, by name. Each writes in `ledger` what the driver was told. */
export function createSteps({ server, fleet, phone, ledger, nextPhoto }) {
  async function signing(entity, expected, defects, store) {
    const entry = ledger.begin(entity, { ...expected, driverId: phone.session().user.id });
    for (const { id, photoIds } of defects) {
      for (const photoId of photoIds) entry.addPhoto(id, photoId, phone.disk.photos.get(photoId));
    }
    entry.end(await saved(store()));
  }

  const addHours = (entity, fields) => {
    const record = hoursRecord(phone, entity, fields);
    return signing(entity, record, [], () => phone.core.records.add(entity, record));
  };

  const addDefect = (core, slot, { photos, stillThere }) =>
    saved(
      recordDefect(core, slot, {
        note: core.newId(),
        photos: Array.from({ length: photos }, nextPhoto),
        continuesDefectId: (stillThere && phone.openDefects()[0]?.id) || null,
      }),
    );

  return {
    async inspect({ defects, resume }) {
      const { core } = phone;
      if (!resume || !core.drafts.get("inspection")) {
        await walkAround(core, fleet.truck, { odometerKm: ledger.entries.length });
      }
      for (const defect of defects) await addDefect(core, "inspection", defect);
      await markTheRest(core);
      const draft = core.drafts.get("inspection");
      const signature = { ...sampleSignature, width: 320 + ledger.entries.length };
      const { id, odometerKm, location, units } = draft;
      const signedAt = toIso(phone.clock.now());
      const expected = { id, odometerKm, location, units, signedAt, signature };
      await signing("inspection", { ...expected, defects: draft.defects }, draft.defects, () =>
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

    dutyEvent: ({ corrects, noteLength }) =>
      addHours("dutyEvent", {
        note: "n".repeat(noteLength),
        editedFrom: (corrects && phone.hours().dutyEvents.at(-1)?.id) || null,
      }),

    punch() {
      const { id, inAt } = phone.hours().shiftPunches.find((punch) => !punch.outAt) ?? {};
      return addHours("shiftPunch", id && { id, inAt, outAt: toIso(phone.clock.now()) });
    },

    certify: () => addHours("dayCertification"),

    network: ({ fault, method, times }) => void server.faults[fault]({ method, times }),
    networkBack: () => server.faults.clear(),
    killAtWrite: ({ after }) => phone.disk.killAfter(after),
    restart: () => phone.kill(),
    fillStorage: (when) => phone.disk.fill(when),
    expireTokens: () => Promise.all(fleet.drivers.map(({ id }) => server.expireAccessTokens(id))),

    async changeUser({ driver }) {
      const { core } = phone;
      const { email, password } = fleet.drivers[driver];
      if (phone.isSignedIn()) await core.account.signOut();
      await core.signIn({ server: server.url, email, password }).catch((error) => {
        assert.ok(["unreachable", "retry"].includes(error.kind), error);
      });
    },

    sync: () => void phone.core.sync(),
    wait: ({ seconds }) => phone.clock.advance(seconds * 1000),
  };
}
