import { runAll, TYPES } from "./statements.js";

const tables = ({ text }) => `
  alter table vehicles add column "formerPlates" text not null default '';

  alter table "deletionRequests" add column "startedByAdmin" integer not null default 0;
  alter table "deletionRequests" add column "withdrawnAt" ${text};
  alter table "deletionRequests" add column "declinedAt" ${text};
  alter table "deletionRequests" add column "declineReason" text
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
  await runAll(db, tables(TYPES[engine]).split(";"));
  await recoverFormerPlates(db);
}
