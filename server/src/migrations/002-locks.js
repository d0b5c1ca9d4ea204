import { sql } from "kysely";

const MESSAGE = "A signed record cannot be changed, or erased before its retention period ends";

// The fewest days that six months and two years can have. The sweep counts calendar months.
const SIX_MONTHS = 181;
const TWO_YEARS = 730;

const changed = (...columns) =>
  columns.map((column) => `old."${column}" is distinct from new."${column}"`).join(" or ");

const SIGNED_DEFECT = changed(
  ...["id", "inspectionId", "position", "fleetId", "driverId", "vehicleId", "defectId", "severity"],
  ...["continuesDefectId", "orderedAt", "receivedAt", "contentHash", "search", "content"],
);
const REPAIR = changed("state", "repairedAt", "repairNote", "repairedBy", "repairedByName");

// A part goes only with its whole, which is gone by the time that the delete cascades.
const stillHas = (table, key) => `exists (select 1 from ${table} where id = old."${key}")`;

/** For each table, when an update and when a delete is refused. */
function refusals(daysAgo) {
  const hours = { update: "true", delete: `old."keptUntil" > ${daysAgo(0)}` };
  return {
    inspections: {
      update: "true",
      delete: `old."orderedAt" > ${daysAgo(SIX_MONTHS)} or exists (
        select 1 from defects where "inspectionId" = old.id
          and (state = 'open' or "repairedAt" > ${daysAgo(TWO_YEARS)}))`,
    },
    inspectionTrailers: { update: "true", delete: stillHas("inspections", "inspectionId") },
    defects: {
      update: `${SIGNED_DEFECT} or (old.state = 'repaired' and (${REPAIR}))`,
      delete: stillHas("inspections", "inspectionId"),
    },
    photos: { update: "true", delete: stillHas("defects", "defectId") },
    dutyEvents: hours,
    dayCertifications: hours,
    priorHours: hours,
    shiftPunches: {
      ...hours,
      update: `old."outAt" is not null or new."outAt" is null or new."keptUntil" < old."keptUntil"
        or ${changed("id", "driverId", "inAt", "addedAt", "receivedAt")}`,
    },
  };
}

const postgresTrigger = (table, event, each, condition, passes) => [
  `create function "${table}_${event}_lock"() returns trigger language plpgsql as $$
   begin
     if ${condition} then raise exception '${MESSAGE}'; end if;
     return ${passes};
   end $$`,
  `create trigger "${table}_${event}_lock" before ${event} on "${table}"
   for each ${each} execute function "${table}_${event}_lock"()`,
];

const ENGINES = {
  sqlite: {
    daysAgo: (days) => `strftime('%Y-%m-%dT%H:%M:%fZ', 'now', '-${days} days')`,
    triggers: (table, conditions) =>
      Object.entries(conditions).map(
        ([event, condition]) =>
          `create trigger "${table}_${event}_lock" before ${event} on "${table}"
           when ${condition} begin select raise(abort, '${MESSAGE}'); end`,
      ),
  },
  postgres: {
    daysAgo: (days) =>
      `to_char(now() at time zone 'utc' - interval '${days} days', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
    triggers: (table, conditions) => [
      ...postgresTrigger(table, "update", "row", conditions.update, "new"),
      ...postgresTrigger(table, "delete", "row", conditions.delete, "old"),
      ...postgresTrigger(table, "truncate", "statement", "true", "null"),
    ],
  },
};

export async function lockRecords(db, engine) {
  const { daysAgo, triggers } = ENGINES[engine];
  for (const [table, conditions] of Object.entries(refusals(daysAgo))) {
    for (const statement of triggers(table, conditions)) await sql.raw(statement).execute(db);
  }
}
