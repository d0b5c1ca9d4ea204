import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { simulate } from "../simulation/simulate.js";

mock.method(console, "warn", () => {});

const alterKeyValue = (makeWrite) => ({
  alterDevice: (device) => ({
    ...device,
    keyValue: { ...device.keyValue, write: makeWrite(device.keyValue.write) },
  }),
});

const FAULTS = {
  "storage that hides a failed write": {
    plant: alterKeyValue((write) => (pairs) => write(pairs).catch(console.warn)),
    caughtAs: /was lost/,
  },
  "storage that does not take back a record after a failed write": {
    plant: alterKeyValue(
      (write) => (pairs) => write(pairs.filter(([key, value]) => value || !/records/.test(key))),
    ),
    caughtAs: /told that it was not saved/,
  },
  "a queue that counts a failed send as sent": {
    plant: {
      alterCore(core) {
        core.records.changeSend = core.records.markSent;
        return core;
      },
    },
    caughtAs: /was lost/,
  },
  "a camera roll that hands over the wrong photo": {
    plant: {
      alterDevice({ photoFiles, ...device }) {
        const formPart = async () => photoFiles.formPart((await photoFiles.list())[0]);
        return { ...device, photoFiles: { ...photoFiles, formPart } };
      },
    },
    caughtAs: /a photo was changed/,
  },
};

for (const [name, { plant, caughtAs }] of Object.entries(FAULTS)) {
  test(`the simulation catches ${name}`, () =>
    assert.rejects(simulate({ plant, seed: 1, numRuns: 500, endOnFailure: true }), caughtAs));
}
