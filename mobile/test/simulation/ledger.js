import assert from "node:assert/strict";
import { addDays, toIso } from "@tih/rules";

const keyOf = (entity, { id, outAt }) => `${entity} ${id}${outAt ? " out" : ""}`;

/** `actual`, cut down to the fields that `expected` has. */
function shapedLike(expected, actual) {
  if (Array.isArray(actual)) return actual.map((item, at) => shapedLike(expected[at], item));
  if (!expected || !actual || typeof expected !== "object") return actual;
  const fields = Object.keys(expected).map((key) => [key, shapedLike(expected[key], actual[key])]);
  return Object.fromEntries(fields);
}

/** Every record that the fleet's audit report holds, as `[key, record]`. */
async function readServer({ admin }) {
  const today = toIso(Date.now()).slice(0, 10);
  const report = await admin.client.read(
    `/reports?from=${addDays(today, -45)}&to=${addDays(today, 2)}`,
  );
  const ofDrivers = (list) => report.drivers.flatMap((driver) => driver[list]);
  const records = {
    inspection: report.inspections,
    defect: report.inspections.flatMap((inspection) => inspection.laterDefects),
    dutyEvent: ofDrivers("dutyEvents"),
    dayCertification: ofDrivers("dayCertifications"),
    // A closed punch stands for its In as well.
    shiftPunch: ofDrivers("shiftPunches").flatMap(({ outAt, ...punch }) =>
      outAt ? [punch, { ...punch, outAt }] : [punch],
    ),
  };
  return Object.entries(records).flatMap(([entity, list]) =>
    list.map((record) => [keyOf(entity, record), record]),
  );
}

async function checkPhotos({ admin }, record, photos) {
  const arrived = (record.defects ?? [record]).flatMap((defect) => defect.photoUris ?? []);
  assert.deepEqual(arrived, [...photos.keys()], "a photo was lost or doubled");
  for (const [path, bytes] of photos) {
    assert.ok(bytes.equals(await admin.client.read(path)), "a photo was changed");
  }
}

/**
 * What the drivers were told of each signing: "saved", "not saved", or "nothing" when the app died
 * first. It is kept apart from the phone's own storage, which is the thing under test.
 */
export function createLedger() {
  const entries = [];
  return {
    entries,

    begin(entity, expected) {
      const key = keyOf(entity, expected);
      const isSigned = entries.some((other) => other.key === key && other.told === "saved");
      assert.ok(!isSigned, `${key} was lost or doubled: the phone offered it for signing again`);
      const entry = { key, expected, photos: new Map(), told: "nothing" };
      entries.push(entry);
      return {
        addPhoto: (defectId, id, bytes) =>
          entry.photos.set(`/defects/${defectId}/photos/${id}`, bytes),
        end: (wasSaved) => (entry.told = wasSaved ? "saved" : "not saved"),
      };
    },

    /** Resolves to the number of records and photos that arrived. */
    async checkAgainst(fleet) {
      const list = await readServer(fleet);
      const stored = new Map(list);
      assert.equal(stored.size, list.length, "a record was doubled");
      for (const { key, told } of entries) {
        assert.ok(told !== "saved" || stored.has(key), `${key} was lost`);
      }
      let photos = 0;
      for (const [key, record] of stored) {
        const entry = entries.findLast((it) => it.key === key && it.told !== "not saved");
        assert.ok(entry, `${key} arrived though the driver was told that it was not saved`);
        assert.deepEqual(shapedLike(entry.expected, record), entry.expected, `${key} was changed`);
        await checkPhotos(fleet, record, entry.photos);
        photos += entry.photos.size;
      }
      return { records: stored.size, photos };
    },
  };
}
