import { randomUUID } from "node:crypto";
import { defectState } from "@tih/rules";
import { daysAgo, lockTable, runAll, TYPES } from "./statements.js";

// Every column that is added to `defects` here is derived, and so are its state and repair.
// `unitId` is the unit as the fleet knows it now. The last three are set only on the report that
// leads an alert: `progress` is JSON, and `isNews` marks a repair since its unit's last report.
const tables = ({ text }) => `
  alter table users add column access text not null default 'full';

  alter table defects add column "unitId" ${text} not null default '';
  alter table defects add column fault ${text} not null default '';
  alter table defects add column "closingId" ${text};
  alter table defects add column "closedAs" text;
  alter table defects add column progress text;
  alter table defects add column "closedAt" ${text};
  alter table defects add column "isNews" integer not null default 0;

  create table "defectActions" (
    id ${text} primary key,
    "fleetId" ${text} not null references fleets,
    sequence integer not null,
    "authorId" ${text} not null references users,
    kind ${text} not null,
    "orderedAt" ${text} not null,
    "receivedAt" ${text} not null,
    "keptUntil" ${text},
    "contentHash" text,
    content text not null,
    unique ("fleetId", sequence)
  );
  create index defect_actions_in_order on "defectActions" ("fleetId", "orderedAt");
  create index defect_actions_of_author on "defectActions" ("authorId", "receivedAt");

  create table "defectActionReports" (
    "defectId" ${text} not null,
    "actionId" ${text} not null references "defectActions" on delete cascade,
    primary key ("defectId", "actionId")
  );
  create index reports_of_action on "defectActionReports" ("actionId");

  alter table photos add column "actionId" ${text} references "defectActions" on delete cascade;
  create index photos_of_action on photos ("actionId") where "actionId" is not null;

  create table "formerUnitIds" (
    "fleetId" ${text} not null references fleets,
    "formerId" ${text} not null,
    "vehicleId" ${text} not null references vehicles,
    primary key ("fleetId", "formerId")
  );
  create index former_ids_of_unit on "formerUnitIds" ("vehicleId");

  insert into "formerUnitIds"
    select "fleetId", 'customer:' || jurisdiction || ':' || plate, min(id) from vehicles
    where type = 'trailer' and active = 1 group by "fleetId", jurisdiction, plate;
  update defects set "unitId" = coalesce(
    (select former."vehicleId" from "formerUnitIds" former
      where former."fleetId" = defects."fleetId" and "formerId" = defects."vehicleId"),
    "vehicleId");

  drop index defects_of_unit;
  drop index repaired_alerts;
  create index defects_of_unit on defects ("unitId", "fleetId", "defectId");
  create index defects_in_order on defects ("fleetId", "orderedAt");
  create index open_faults on defects (fault, "fleetId") where id = "alertId" and state = 'open';
  create index closed_faults on defects (fault, "fleetId", "closedAt") where "closedAt" is not null;
  create index closed_alerts on defects ("fleetId", "closedAt", id) where "closedAt" is not null;
  create index closed_alerts_of_unit on defects ("unitId", "fleetId", "closedAt", id)
    where "closedAt" is not null;
  create index repairs_in_the_news on defects ("fleetId", "unitId") where "isNews" = 1
`;

/** Each repair that is written on these reports, as the action that it would be today. */
function repairActions(rows) {
  const actions = new Map();
  for (const row of rows.filter(({ repairedAt }) => repairedAt)) {
    const key = JSON.stringify([row.alertId, row.repairedAt, row.repairedBy, row.repairNote]);
    if (!actions.has(key)) {
      actions.set(key, {
        id: randomUUID(),
        defectId: row.id,
        kind: "repaired",
        at: row.repairedAt,
        note: row.repairNote,
        covers: [],
        seenReopenings: [],
        ...{ doneAt: null, odometerKm: null, doneBy: "", parts: "", workOrder: "", photoIds: [] },
        unit: JSON.parse(row.content).unit,
        authorId: row.repairedBy,
        authorName: row.repairedByName,
        receivedAt: row.repairedAt,
        closedBefore: null,
      });
    }
    actions.get(key).covers.push(row.id);
  }
  return [...actions.values()].sort((a, b) => a.at.localeCompare(b.at));
}

async function storeAction(db, fleetId, sequence, action) {
  const { id, authorId, kind, at: orderedAt, receivedAt, covers } = action;
  const row = { id, fleetId, sequence, authorId, kind, orderedAt, receivedAt };
  await db
    .insertInto("defectActions")
    .values({ ...row, content: JSON.stringify(action) })
    .execute();
  for (const defectId of covers) {
    await db.insertInto("defectActionReports").values({ defectId, actionId: id }).execute();
  }
}

async function storeAlert(db, { id: alertId, reports, progress, closedAt }) {
  for (const { id, fault, closingId = null, closedAs } of reports) {
    const asLead = id === alertId && { closedAt, progress: progress && JSON.stringify(progress) };
    await db
      .updateTable("defects")
      .set({ alertId, fault, closingId, closedAs, ...asLead })
      .where("id", "=", id)
      .execute();
  }
}

async function deriveAlerts(db) {
  const units = await db.selectFrom("defects").select(["fleetId", "unitId"]).distinct().execute();
  let sequence = 0;
  for (const unit of units) {
    const rows = await db
      .selectFrom("defects")
      .selectAll()
      .where((eb) => eb.and(unit))
      .orderBy("receivedAt")
      .orderBy("id")
      .execute();
    const actions = repairActions(rows);
    for (const action of actions) await storeAction(db, unit.fleetId, (sequence += 1), action);
    const reports = rows.map(({ content, alertId, unitId }) => ({
      ...JSON.parse(content),
      alertId,
      vehicleId: unitId,
    }));
    for (const alert of defectState(reports, actions)) await storeAlert(db, alert);
  }
}

const MARK_NEWS = `update defects set "isNews" = 1 where "closedAt" is not null
  and not exists (select 1 from inspections
    where "vehicleId" in (defects."vehicleId", defects."unitId") and "orderedAt" > defects."closedAt")
  and not exists (select 1 from "inspectionTrailers"
    where "trailerId" in (defects."vehicleId", defects."unitId") and "orderedAt" > defects."closedAt")`;

const changed = (...columns) =>
  columns.map((column) => `old."${column}" is distinct from new."${column}"`).join(" or ");

const stillHas = (table, key) => `exists (select 1 from "${table}" where id = old."${key}")`;

const SIGNED_DEFECT = changed(
  ...["id", "inspectionId", "position", "fleetId", "driverId", "vehicleId", "defectId", "severity"],
  ...["continuesDefectId", "orderedAt", "receivedAt", "contentHash", "search", "content"],
);
const REPAIR = changed(
  ...["state", "closingId", "closedAs", "repairedAt", "repairNote", "repairedBy", "repairedByName"],
);
const hasAction = (condition) => `exists (select 1 from "defectActionReports" link
  join "defectActions" act on act.id = link."actionId" where link."defectId" = old.id and ${condition})`;

// A report is closed, and opened again, only by an action. An action that decides a report's state
// stays for as long as that report does; a driver's fix has a retention of its own.
const locks = (now) => ({
  defects: {
    update: `${SIGNED_DEFECT} or ((${REPAIR}) and not (
      (old.state = 'open' and ${hasAction(`act.id = new."closingId"`)})
      or (old.state = 'repaired' and ${hasAction("act.kind = 'reopened'")})))`,
  },
  defectActions: {
    update: "true",
    delete: `(old."keptUntil" is null or old."keptUntil" > ${now}) and exists (
      select 1 from "defectActionReports" link join defects on defects.id = link."defectId"
      where link."actionId" = old.id and defects."fleetId" = old."fleetId")`,
  },
  defectActionReports: { update: "true", delete: stillHas("defectActions", "actionId") },
  photos: {
    delete: `${stillHas("defects", "defectId")}
      and (old."actionId" is null or ${stillHas("defectActions", "actionId")})`,
  },
});

export async function addDefectActions(db, engine) {
  await runAll(db, tables(TYPES[engine]).split(";"));
  await deriveAlerts(db);
  await runAll(db, [
    MARK_NEWS,
    ...Object.entries(locks(daysAgo(engine, 0))).flatMap((lock) => lockTable(engine, ...lock)),
  ]);
}
