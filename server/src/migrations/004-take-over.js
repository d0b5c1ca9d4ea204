import { daysAgo, lockTable, runAll, TYPES } from "./statements.js";

// `handOverEndedAt` is when the fleet last turned hand-over off.
const tables = ({ text }) => `
  alter table fleets add column "handOver" integer not null default 0;
  alter table fleets add column "handOverEndedAt" ${text};

  create table countersignatures (
    id ${text} primary key,
    "inspectionId" ${text} not null references inspections on delete cascade,
    "fleetId" ${text} not null references fleets,
    "driverId" ${text} not null references users,
    "orderedAt" ${text} not null,
    "keptUntil" ${text} not null,
    "contentHash" text not null,
    content text not null
  );
  create index countersignatures_of_report on countersignatures ("inspectionId");
  create index countersignatures_of_driver on countersignatures ("driverId", "orderedAt");
  create index countersignatures_of_fleet on countersignatures ("fleetId", "orderedAt")
`;

export const addTakeOver = (db, engine) =>
  runAll(db, [
    ...tables(TYPES[engine]).split(";"),
    ...lockTable(engine, "countersignatures", {
      update: "true",
      delete: `old."keptUntil" > ${daysAgo(engine, 0)}
        and exists (select 1 from inspections where id = old."inspectionId")`,
    }),
  ]);
