import { lockTable, runAll, TYPES } from "./statements.js";

const PUNCH_COLUMNS = [
  ...["id", "driverId", "inAt", "addedAt", "receivedAt"],
  ...["editedFrom", "originalId", "withdrawn", "recordedAt", "note", "otherOutAt"],
];

const punchChanged = PUNCH_COLUMNS.map((it) => `old."${it}" is distinct from new."${it}"`).join(
  " or ",
);

const stillHas = (table) => `exists (select 1 from "${table}" where "driverId" = old."userId")`;

// The day of a deactivation was not kept. The person's last record is the earliest that it can be.
const DATE_DEACTIVATIONS = `
  insert into "settingChanges" ("userId", seq, setting, was, value, "madeAt")
  select id, 1, 'active', 'true', 'false', coalesce(
    (select max(last) from (
      select max("receivedAt") as last from "dutyEvents" where "driverId" = users.id
      union all select max("receivedAt") from "shiftPunches" where "driverId" = users.id
      union all select max("receivedAt") from "dayCertifications" where "driverId" = users.id
      union all select max("receivedAt") from inspections where "driverId" = users.id
    ) as lasts), "createdAt")
  from users where active = 0`;

/** Corrections of punches, withdrawals, what a certification covers, and dated settings. */
export function addHoursHistory(db, engine) {
  const { text } = TYPES[engine];
  return runAll(db, [
    `alter table "dutyEvents" add column withdrawn integer not null default 0`,
    `alter table "shiftPunches" add column "editedFrom" ${text}`,
    `alter table "shiftPunches" add column "originalId" ${text}`,
    `alter table "shiftPunches" add column withdrawn integer not null default 0`,
    `alter table "shiftPunches" add column "recordedAt" ${text}`,
    `alter table "shiftPunches" add column note text not null default ''`,
    `alter table "shiftPunches" add column "otherOutAt" ${text}`,
    `create index shift_punch_corrections on "shiftPunches" ("originalId")
      where "originalId" is not null`,
    ...lockTable(engine, "shiftPunches", {
      update: `old."outAt" is not null or new."outAt" is null or new."keptUntil" < old."keptUntil"
        or ${punchChanged}`,
    }),
    `alter table "dayCertifications" add column content text`,

    // `was` and `value` are JSON. A user with no rows has always had their present settings.
    `create table "settingChanges" (
      "userId" ${text} not null references users,
      seq integer not null,
      setting text not null,
      was text not null,
      value text not null,
      "madeAt" ${text} not null,
      "madeBy" ${text} references users,
      "backdatedTo" ${text},
      reason text,
      primary key ("userId", seq)
    )`,
    DATE_DEACTIVATIONS,
    ...lockTable(engine, "settingChanges", {
      update: "true",
      delete: `exists (select 1 from users where id = old."userId" and "closedAt" is null)
        or (old.setting != 'licenceNumber'
          and (${stillHas("dutyEvents")} or ${stillHas("shiftPunches")}))`,
    }),
  ]);
}
