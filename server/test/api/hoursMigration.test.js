import assert from "node:assert/strict";
import { it } from "node:test";
import { Migrator } from "kysely";
import { isPostgresUrl } from "../../src/database/location.js";
import { connect } from "../../src/database/open.js";
import { migrations } from "../../src/migrations/index.js";
import { readDriverDays } from "../../src/services/driverDays.js";
import { getUser } from "../../src/services/users.js";
import { newDatabase, serverForSuite } from "../support/suite.js";

const timezone = "America/Toronto";
const at = (day) => `2026-06-${day}T15:00:00.000Z`;

/** A database of release 0.1.0 with a deactivated driver, whose last entry is on June 12. */
async function releasedDatabase() {
  const database = await newDatabase();
  const db = connect(database);
  const getMigrations = async () => migrations(isPostgresUrl(database) ? "postgres" : "sqlite");
  assert.ifError(
    (await new Migrator({ db, provider: { getMigrations } }).migrateTo("002-locks")).error,
  );
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  await insert("fleets", { id: "fleet", name: "Sample", subscriptionStatus: "active", timezone });
  await insert("users", {
    ...{ id: "left", fleetId: "fleet", role: "driver", name: "Sample", active: 0 },
    ...{ logMode: "logbook", cycle: "c2_120_14", homeTerminal: "Milton" },
    ...{ mustChangePassword: 0, createdAt: at("01"), sortKey: "", search: "" },
  });
  for (const time of [at(10), at(12)]) {
    await insert("dutyEvents", {
      ...{ id: time, driverId: "left", status: "off", location: "", late: 0, note: "" },
      ...{ at: time, recordedAt: time, receivedAt: time, keptUntil: time, contentHash: "" },
    });
  }
  await db.destroy();
  return database;
}

const { context, db } = await serverForSuite({ database: await releasedDatabase() });

it("a driver deactivated before settings were dated keeps their days up to their last record", async () => {
  const range = { timezone, from: "2026-06-10", to: "2026-06-20" };
  const days = await readDriverDays(context, await getUser(db, "fleet", "left"), range);
  assert.deepEqual(
    days.map(({ date, kind, cycle }) => [date, kind, cycle]),
    [10, 11, 12].map((day) => [`2026-06-${day}`, "log", "c2_120_14"]),
  );
});
