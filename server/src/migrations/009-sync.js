import { runAll, TYPES } from "./statements.js";

// `changes` is each fleet's log of what phones must read again. `seq` rises in the order of the
// commits. `tag` is random, so that a restored database cannot pass off its own row 900 as the
// row 900 that a phone saw. A row with a `userId` is for that user alone.
const tables = ({ text }, engine) => `
  create table changes (
    "fleetId" ${text} not null,
    seq bigint not null,
    tag text not null,
    list text not null,
    key text not null,
    "userId" text,
    primary key ("fleetId", seq)
  ) ${engine === "sqlite" ? "without rowid" : ""};

  create table "uploadTokens" (
    id ${text} primary key,
    "sessionId" ${text} not null unique,
    "userId" ${text} not null references users,
    "endsAt" ${text} not null
  );
  create index upload_tokens_of_user on "uploadTokens" ("userId");

  alter table sessions add column "changedPasswordAt" ${text};

  create table "arrivalNotes" (
    "recordId" ${text} primary key,
    "userId" ${text} not null references users,
    "clockAheadMin" integer not null,
    "afterDeactivation" integer not null
  );

  create table refusals (
    "userId" ${text} not null references users,
    id ${text} not null,
    "fleetId" ${text} not null references fleets,
    kind text not null,
    label text not null,
    at ${text} not null,
    code text not null,
    reason text not null,
    "receivedAt" ${text} not null,
    "dismissedAt" ${text},
    primary key ("userId", id)
  );
  create index refusals_of_fleet on refusals ("fleetId", "receivedAt")
`;

const FLEET = 'row."fleetId"';
const DRIVER = 'row."driverId"';

const ofDefect = (column) => `(select "${column}" from defects where id = row."defectId")`;

const OPEN_ALERT_OF_FAULT = `(select id from defects where id = "alertId" and state = 'open'
  and fault = ${ofDefect("fault")} and "fleetId" = ${ofDefect("fleetId")})`;

/** A table that a download gives to each row's driver, in the list of the same name. */
const ownRecords = (table, on = ["insert"]) => ({
  table,
  on,
  list: table,
  key: "row.id",
  user: DRIVER,
  fleet: `(select "fleetId" from users where id = ${DRIVER})`,
});

const ofReport = (column) => `(select "${column}" from inspections where id = row."inspectionId")`;

const handsOver = (fleet) => `(select "handOver" from fleets where id = ${fleet}) = 1`;

/** A table whose rows are part of the report with this id, and so of every copy that phones hold. */
function partOfReport(table, on, id) {
  const ofIt = (column) => `(select "${column}" from inspections where id = ${id})`;
  const watch = { table, on, fleet: ofIt("fleetId") };
  const units = `(select ${ofIt("vehicleId")} as id
    union all select "trailerId" from "inspectionTrailers" where "inspectionId" = ${id}) as unit`;
  const signers = `(select id, "driverId" from countersignatures where "inspectionId" = ${id}) as signer`;
  return [
    { ...watch, list: "inspections", key: id, user: ofIt("driverId") },
    { ...watch, list: "currentReports", each: units, key: "unit.id", when: handsOver(watch.fleet) },
    {
      ...watch,
      list: "countersignatures",
      each: signers,
      key: "signer.id",
      user: 'signer."driverId"',
    },
  ];
}

const ANY = ["insert", "update", "delete"];

// A write `on` a `table` changes the rows of a download's `list` that have this `key`, for one
// `user` or for the whole `fleet`. `key`, `user`, `fleet` and `when` are SQL about the written `row`.
// With `each`, a subquery, there is a change for each of its rows.
// prettier-ignore
const WATCHED = [
  { table: "fleets", on: ["update"], list: "fleet", key: "row.id", fleet: "row.id" },
  { table: "users", on: ["update"], list: "user", key: "row.id", user: "row.id" },
  { table: "settingChanges", on: ["insert"], list: "user", key: 'row."userId"', user: 'row."userId"', fleet: '(select "fleetId" from users where id = row."userId")' },
  { table: "vehicles", on: ["insert", "update"], list: "vehicles", key: "row.id" },
  { table: "inspections", on: ["insert", "delete"], list: "vehicles", key: 'row."vehicleId"' },
  { table: "inspections", on: ["insert"], list: "inspections", key: "row.id", user: DRIVER },
  { table: "defects", on: ANY, list: "openDefects", key: "row.id", when: 'row.id = row."alertId"' },
  { table: "defects", on: ANY, list: "vehicles", key: 'row."unitId"', when: `row.severity = 'major' and row.id = row."alertId"` },
  { table: "defects", on: ANY, list: "alerts", key: 'row."alertId"' },
  { table: "defects", on: ANY, list: "repairs", key: 'row."unitId"', when: 'row."isNews" = 1' },
  { table: "defectActionReports", on: ["insert", "delete"], list: "alerts", key: OPEN_ALERT_OF_FAULT, fleet: ofDefect("fleetId") },
  { table: "defectActions", on: ["insert"], list: "defectActions", key: "row.id", user: 'row."authorId"' },
  { table: "unitEquipment", on: ["insert"], list: "equipment", key: 'row."vehicleId"' },
  { table: "inspections", on: ["insert"], list: "currentReports", key: 'row."vehicleId"', when: handsOver(FLEET) },
  { table: "inspectionTrailers", on: ["insert"], list: "currentReports", key: 'row."trailerId"', fleet: ofReport("fleetId"), when: handsOver(ofReport("fleetId")) },
  ...partOfReport("defects", ["insert", "update"], 'row."inspectionId"'),
  ...partOfReport("photos", ["insert"], ofDefect("inspectionId")),
  ...partOfReport("countersignatures", ["insert"], 'row."inspectionId"'),
  ownRecords("unitEquipment"),
  ownRecords("dutyEvents"),
  ownRecords("shiftPunches", ["insert", "update"]),
  ownRecords("dayCertifications"),
  ownRecords("priorHours"),
];

const RANDOM_TAG = {
  sqlite: "lower(hex(randomblob(4)))",
  postgres: "substr(md5(random()::text), 1, 8)",
};

/** The statement that logs a change, about the `old` or the `new` row. */
function logging(engine, watch, row) {
  const { list, key, each, user = "null", fleet = FLEET, when = "true" } = watch;
  const place = each ? "row_number() over ()" : 1;
  const statement = `insert into changes ("fleetId", seq, tag, list, key, "userId")
    select ${fleet}, (select coalesce(max(seq), 0) from changes where "fleetId" = ${fleet}) + ${place},
      ${RANDOM_TAG[engine]}, '${list}', ${key}, ${user} ${each ? `from ${each}` : ""}
    where ${fleet} is not null and ${key} is not null and (${when});`;
  return statement.replaceAll(/\brow\./g, `${row}.`);
}

const ROWS = { insert: ["new"], update: ["old", "new"], delete: ["old"] };

function trigger(engine, { name: table, columns }, event, body) {
  const name = `"${table}_${event}_log"`;
  const start = `trigger ${name} after ${event} on "${table}"`;
  const differs = columns.map(({ name }) => `old."${name}" is distinct from new."${name}"`);
  const when = event === "update" ? `when (${differs.join(" or ")})` : "";
  if (engine === "sqlite") return [`create ${start} ${when} begin ${body} end`];
  // Each transaction logs as it commits, under a lock that it keeps until its rows can be read. So
  // no server can see a row of the log before every earlier one.
  return [
    `create function ${name}() returns trigger language plpgsql as $$
      begin perform pg_advisory_xact_lock(hashtext('changes')); ${body} return null; end $$`,
    `create constraint ${start} deferrable initially deferred
      for each row ${when} execute function ${name}()`,
  ];
}

const triggersOf = (engine, table) =>
  Object.entries(ROWS).flatMap(([event, rows]) => {
    const body = WATCHED.filter((it) => it.table === table.name && it.on.includes(event))
      .flatMap((it) => rows.map((row) => logging(engine, it, row)))
      .join("\n");
    return body ? trigger(engine, table, event, body) : [];
  });

export async function addSync(db, engine) {
  await runAll(db, tables(TYPES[engine], engine).split(";"));
  for (const table of await db.introspection.getTables()) {
    await runAll(db, triggersOf(engine, table));
  }
}
