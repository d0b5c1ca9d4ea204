import assert from "node:assert/strict";
import { FLEET_LISTS, kindsWith, replaceRows } from "@tih/rules";
import { readBootstrap } from "../../../server/src/services/bootstrap.js";
import { newRow } from "../../src/storage/records.js";
import { fleetData } from "../../src/storage/views.js";

/** Fails unless the phone holds all that a fresh download would give its signed-in user. */
export async function checkUpToDate(phone, context) {
  const session = phone.session();
  const { fleets, records } = phone.state();
  const caller = { ...session.user, timezone: session.fleet.timezone };
  const fresh = JSON.parse(JSON.stringify(await readBootstrap(context, caller)));
  const check = (held, given, what) => assert.deepEqual(held, given, `${what} is out of date`);

  check(session.fleet, fresh.fleet, "the fleet");
  check(session.user, fresh.user, "the user");
  for (const list of Object.keys(FLEET_LISTS).filter((name) => fresh[name])) {
    check(fleetData(fleets, session)[list], replaceRows(list, [], fresh[list], "all"), list);
  }
  for (const [entity, { list }] of kindsWith("list")) {
    for (const { laterDefects = [], ...payload } of fresh[list]) {
      const rows = [[entity, payload], ...laterDefects.map((defect) => ["defect", defect])];
      for (const row of rows.map((record) => newRow(session, ...record))) {
        check(records[row.key]?.payload, row.payload, `one of ${list}`);
      }
    }
  }
}
