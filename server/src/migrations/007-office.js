import { daysAgo, lockTable, runAll, TYPES } from "./statements.js";

const tables = ({ text }) => `
  alter table vehicles add column "formerPlates" text not null default '';

  alter table "deletionRequests" add column "startedByAdmin" integer not null default 0;
  alter table "deletionRequests" add column "withdrawnAt" ${text};
  alter table "deletionRequests" add column "declinedAt" ${text};
  alter table "deletionRequests" add column "declineReason" text;

  create table "exceptionNotes" (
    id ${text} primary key,
    "fleetId" ${text} not null references fleets,
    "authorId" ${text} not null references users,
    at ${text} not null,
    note text not null,
    "exceptionId" ${text} not null,
    kind text not null,
    date ${text} not null,
    "driverId" ${text} references users,
    "vehicleId" ${text},
    unit text not null,
    "receivedAt" ${text} not null,
    "keptUntil" ${text} not null,
    "contentHash" text not null
  );
  create index notes_on_exception on "exceptionNotes" ("exceptionId");
  create index exception_notes_in_order on "exceptionNotes" ("fleetId", date);
  create index exception_notes_of_author on "exceptionNotes" ("authorId");
  create index exception_notes_of_driver on "exceptionNotes" ("driverId")
`;

/** Plates that were replaced before they were kept are still on the reports signed under them. */
async function recoverFormerPlates(db) {
  const oneOfEachRig = db
    .selectFrom("inspections")
    .select((eb) => eb.fn.min("id").as("id"))
    .groupBy(["vehicleId", "search"]);
  const reports = db.selectFrom("inspections").select("content").where("id", "in", oneOfEachRig);
  const signedPlates = new Map();
  for (const { content } of await reports.orderBy("orderedAt").execute()) {
    for (const { id, plate } of JSON.parse(content).units) {
      signedPlates.set(id, (signedPlates.get(id) ?? new Set()).add(plate));
    }
  }
  const vehicles = await db.selectFrom("vehicles").select(["id", "plate", "search"]).execute();
  for (const { id, plate, search } of vehicles) {
    const formerPlates = [...(signedPlates.get(id) ?? [])].filter((it) => it !== plate).join(" ");
    if (!formerPlates) continue;
    await db
      .updateTable("vehicles")
      .set({ formerPlates, search: `${search} ${formerPlates.toLowerCase()}` })
      .where("id", "=", id)
      .execute();
  }
}

export async function addOffice(db, engine) {
  await runAll(db, [
    ...tables(TYPES[engine]).split(";"),
    ...lockTable(engine, "exceptionNotes", {
      update: "true",
      delete: `old."keptUntil" > ${daysAgo(engine, 0)}`,
    }),
  ]);
  await recoverFormerPlates(db);
}
