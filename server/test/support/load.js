import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { sampleInspection } from "@tih/rules/samples";
import { makeJpeg } from "./jpeg.js";

/** Keeps 16 clients uploading inspections with defects and photos, until `stop()` or a failure. */
export async function startLoad({ driver: { client }, truck }) {
  const jpeg = await makeJpeg();
  const acknowledged = { records: [], photoUris: [], jpeg };
  const failures = [];
  let running = true;

  async function keepUploading() {
    while (running) {
      const photoId = randomUUID();
      const defects = [{ photoIds: [photoId] }, { itemCode: 8, defectId: "16-minor-a" }];
      const record = sampleInspection({ vehicleId: truck.id, defects });
      await client.must("POST", "/inspections", record);
      acknowledged.records.push(record);
      const [{ id }] = record.defects;
      assert.equal((await client.uploadPhoto(id, photoId, jpeg)).status, 201);
      acknowledged.photoUris.push(`/defects/${id}/photos/${photoId}`);
    }
  }

  const clients = Array.from({ length: 16 }, () =>
    keepUploading().catch((error) => failures.push(error)),
  );
  return {
    failures,
    /** Resolves with what was acknowledged, once that is at least `count` more records. */
    async more(count) {
      const wanted = acknowledged.records.length + count;
      while (acknowledged.records.length < wanted) {
        assert.deepEqual(failures, []);
        await setTimeout(5);
      }
      return { records: [...acknowledged.records], photoUris: [...acknowledged.photoUris], jpeg };
    },
    async stop() {
      running = false;
      await Promise.all(clients);
      return acknowledged;
    },
  };
}

/** Asserts that the server holds all that was acknowledged, and no record in part. */
export async function assertHolds(client, { records, photoUris, jpeg }) {
  const held = await client.readAll("/inspections?limit=200");
  const heldIds = new Set(held.map((inspection) => inspection.id));
  assert.deepEqual(
    records.filter((record) => !heldIds.has(record.id)),
    [],
  );
  assert.deepEqual(
    held.filter((inspection) => inspection.defects.length !== 2),
    [],
  );
  for (const uri of photoUris) assert.deepEqual(await client.read(uri), jpeg);
}
