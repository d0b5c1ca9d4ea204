import { lockTable, runAll, TYPES } from "./statements.js";

// `vehicleId` may be a customer's trailer, which has no roster row. An answer says nothing of its
// author but who they are, and is kept for as long as the fleet is.
const tables = ({ text }) => `
  create table "unitEquipment" (
    id ${text} primary key,
    "fleetId" ${text} not null references fleets,
    "driverId" ${text} not null references users,
    "vehicleId" ${text} not null,
    "orderedAt" ${text} not null,
    "contentHash" text not null,
    content text not null
  );
  create index equipment_of_unit on "unitEquipment" ("fleetId", "vehicleId");
  create index equipment_of_driver on "unitEquipment" ("driverId", "orderedAt")
`;

export const addEquipment = (db, engine) =>
  runAll(db, [
    ...tables(TYPES[engine]).split(";"),
    ...lockTable(engine, "unitEquipment", { update: "true", delete: "true" }),
  ]);
