import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { simulate } from "../simulation/simulate.js";

mock.method(console, "warn", () => {});

const alterKeyValue = (makeWrite, others) => ({
  alterDevice: (device) => ({
    ...device,
    keyValue: { ...device.keyValue, write: makeWrite(device.keyValue.write), ...others },
  }),
});

const alterCore = (alter) => ({
  alterCore(core) {
    alter(core);
    return core;
  },
});

// Each is played with the steps that can show it, to keep the test short.
const FAULTS = {
  "storage that hides a failed write": {
    plant: alterKeyValue((write) => (pairs) => write(pairs).catch(console.warn), {
      spareFiles: undefined,
    }),
    only: ["dutyEvent", "fillStorage", "network"],
    caughtAs: /was lost/,
  },
  "storage that does not take back a record after a failed write": {
    plant: alterKeyValue(
      (write) => (pairs) => write(pairs.filter(([key, value]) => value || !/records/.test(key))),
    ),
    only: ["dutyEvent", "fillStorage"],
    caughtAs: /told that it was not saved/,
  },
  "a queue that drops a record whose send failed": {
    plant: alterCore(({ records, store }) => {
      records.changeSend = ({ key }) => store.stage([["records", key, undefined]]);
    }),
    only: ["dutyEvent", "network"],
    caughtAs: /was lost/,
  },
  "a camera roll that hands over the wrong photo": {
    plant: {
      alterDevice({ photoFiles, ...device }) {
        const formPart = async () => photoFiles.formPart((await photoFiles.list())[0]);
        return { ...device, photoFiles: { ...photoFiles, formPart } };
      },
    },
    only: ["inspect"],
    caughtAs: /a photo was changed/,
  },
  "a phone that does not give a restored server what it lacks": {
    plant: alterCore(({ records }) => (records.queueAgain = () => {})),
    only: ["dutyEvent", "restore"],
    caughtAs: /was lost|is stuck/,
  },
  "a secure store that drops the upload token": {
    plant: {
      alterDevice({ secrets, ...device }) {
        const write = ({ uploadToken, ...keys }, slot) => secrets.write(keys, slot);
        return { ...device, secrets: { ...secrets, write } };
      },
    },
    only: ["dutyEvent", "network", "changeUser"],
    caughtAs: /is stranded/,
  },
  "a download that moves its cursor and keeps no changes": {
    plant: alterCore(({ store }) => {
      const { stage } = store;
      const isKept = ([table, id]) => table !== "fleets" || !store.getState().fleets[id];
      store.stage = (changes) => stage(changes.filter(isKept));
    }),
    only: ["inspect", "sync"],
    caughtAs: /is out of date/,
  },
  "a phone that gives one driver's records to the next": {
    plant: alterCore(({ account, store }) => {
      const { enter } = account;
      account.enter = (next, ...rest) => {
        const { owner = next.owner } = store.getState().session.current ?? {};
        return enter({ ...next, owner }, ...rest);
      };
    }),
    only: ["equipment", "network", "changeUser"],
    caughtAs: /arrived as someone else's/,
  },
};

for (const [name, { caughtAs, ...options }] of Object.entries(FAULTS)) {
  test(`the simulation catches ${name}`, () =>
    assert.rejects(simulate({ ...options, seed: 1, numRuns: 100, endOnFailure: true }), caughtAs));
}
