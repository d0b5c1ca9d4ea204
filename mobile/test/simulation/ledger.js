import assert from "node:assert/strict";
import { kindsWith, localIdOf } from "@tih/rules";
import { authorOf } from "../../../server/src/data/records.js";

const keyOf = (entity, payload) => `${entity} ${localIdOf({ entity, payload })}`;

/** `actual`, cut down to the fields that `expected` has. */
function shapedLike(expected, actual) {
  if (Array.isArray(actual)) return actual.map((item, at) => shapedLike(expected[at], item));
  if (!expected || !actual || typeof expected !== "object") return actual;
  const fields = Object.keys(expected).map((key) => [key, shapedLike(expected[key], actual[key])]);
  return Object.fromEntries(fields);
}

/** With a lasting name in place of each id that a restore can change. */
const named = (value, names) =>
  JSON.parse(JSON.stringify(value).replace(/[\da-f-]{36}/g, (id) => names.get(id) ?? id));

function toRecord(row, author) {
  const { content = "{}", signature, ...columns } = row;
  const signed = signature && { signature: JSON.parse(signature) };
  return { ...columns, ...JSON.parse(content), ...signed, author };
}

/** Every record in the database that one of the fleet's people made, by its key. */
async function readServer(db, { people }) {
  const stored = new Map();
  for (const [entity, kind] of kindsWith("table")) {
    const rows = await db
      .selectFrom(kind.table)
      .selectAll()
      .where(
        authorOf(kind),
        "in",
        people.map(({ id }) => id),
      )
      .execute();
    for (const row of rows) {
      const record = toRecord(row, row[authorOf(kind)]);
      if (entity === "defect" && !record.onRoad) {
        stored.get(`inspection ${record.inspectionId}`).defects[row.position] = record;
        continue;
      }
      stored.set(
        keyOf(entity, record),
        entity === "inspection" ? { ...record, defects: [] } : record,
      );
      // A closed punch stands for its In as well.
      if (record.outAt && !record.editedFrom) stored.set(`${entity} ${record.id}`, record);
    }
  }
  return stored;
}

async function readPhotos(db, { fleet }) {
  const rows = await db
    .selectFrom("photos")
    .innerJoin("defects", "defects.id", "photos.defectId")
    .select(["photos.id", "photos.defectId", "image"])
    .where("fleetId", "=", fleet.id)
    .execute();
  return new Map(rows.map(({ id, defectId, image }) => [`${defectId} ${id}`, image]));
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
        addPhoto: (defectId, id, bytes) => entry.photos.set(`${defectId} ${id}`, bytes),
        end: (wasSaved) => (entry.told = wasSaved ? "saved" : "not saved"),
      };
    },

    /** Resolves to the number of photos that arrived, and of records of each kind. */
    async checkAgainst(db, world) {
      const stored = await readServer(db, world);
      const photos = await readPhotos(db, world);
      const counts = { photos: photos.size };
      for (const { key, told } of entries) {
        assert.ok(told !== "saved" || stored.has(key), `${key} was lost`);
      }
      for (const [key, record] of stored) {
        const entry = entries.findLast((it) => it.key === key && it.told !== "not saved");
        assert.ok(entry, `${key} arrived though the driver was told that it was not saved`);
        const [actual, expected] = named([record, entry.expected], world.names);
        assert.equal(actual.author, expected.author, `${key} arrived as someone else's`);
        assert.deepEqual(shapedLike(expected, actual), expected, `${key} was changed`);
        for (const [name, bytes] of entry.photos) {
          assert.ok(photos.has(name), "a photo was lost");
          assert.ok(bytes.equals(photos.get(name)), "a photo was changed");
          photos.delete(name);
        }
        const [entity] = key.split(" ");
        counts[entity] = (counts[entity] ?? 0) + 1;
      }
      assert.equal(photos.size, 0, "a photo was doubled");
      return counts;
    },
  };
}
