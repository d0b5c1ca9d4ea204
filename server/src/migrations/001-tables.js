import { sql } from "kysely";

// Times are ISO 8601 in UTC, which sorts as text. Booleans are 0 or 1. `content` is the JSON of a
// record as it was sealed; the columns beside it are there to find it by. `orderedAt` is the
// earlier of a record's own time and its time of receipt. `keptUntil` ends its retention.
const schema = ({ text, bytes }) => `
  create table fleets (
    id ${text} primary key,
    name text not null,
    "subscriptionStatus" text not null,
    timezone text not null,
    "dispatchPhone" text
  );

  create table vehicles (
    id ${text} primary key,
    "fleetId" ${text} not null references fleets,
    "unitNumber" text not null,
    plate text not null,
    jurisdiction text not null,
    vin text not null,
    type text not null,
    active integer not null,
    "sortKey" ${text} not null,
    search text not null,
    unique ("fleetId", vin)
  );
  create index vehicles_in_order on vehicles ("fleetId", "sortKey", id);

  create table users (
    id ${text} primary key,
    "fleetId" ${text} not null references fleets,
    role text not null,
    name text not null,
    email text unique,
    "passwordHash" text,
    "mustChangePassword" integer not null,
    "licenceNumber" text,
    "logMode" text not null,
    cycle text not null,
    "homeTerminal" text not null,
    "assignedVehicleId" ${text} references vehicles,
    active integer not null,
    "createdAt" ${text} not null,
    "closedAt" ${text},
    "sortKey" ${text} not null,
    search text not null
  );
  create index users_in_order on users ("fleetId", "sortKey", id);

  create table sessions (
    id ${text} primary key,
    "userId" ${text} not null references users,
    "expiresAt" ${text} not null
  );
  create index sessions_of_user on sessions ("userId");

  create table "accessTokens" (
    id ${text} primary key,
    "sessionId" ${text} not null references sessions on delete cascade,
    "expiresAt" ${text} not null
  );
  create index access_tokens_of_session on "accessTokens" ("sessionId");

  create table "deletionRequests" (
    id ${text} primary key,
    "fleetId" ${text} not null references fleets,
    "userId" ${text} not null unique references users,
    "requestedAt" ${text} not null,
    "completedAt" ${text},
    "erasedAt" ${text}
  );
  create index deletion_requests_in_order on "deletionRequests" ("fleetId", "requestedAt", id);

  create table inspections (
    id ${text} primary key,
    "fleetId" ${text} not null references fleets,
    "driverId" ${text} not null references users,
    "vehicleId" ${text} not null,
    "odometerKm" integer,
    "orderedAt" ${text} not null,
    "receivedAt" ${text} not null,
    "contentHash" text not null,
    search text not null,
    content text not null,
    results text not null,
    signature text not null
  );
  create index inspections_in_order on inspections ("fleetId", "orderedAt", id, search);
  create index inspections_of_driver on inspections ("driverId", "orderedAt");
  create index inspections_of_vehicle on inspections ("vehicleId", "orderedAt", "odometerKm");

  create table "inspectionTrailers" (
    "inspectionId" ${text} not null references inspections on delete cascade,
    "trailerId" ${text} not null,
    "orderedAt" ${text} not null,
    primary key ("inspectionId", "trailerId")
  );
  create index inspections_of_trailer on "inspectionTrailers" ("trailerId", "orderedAt");

  create table defects (
    id ${text} primary key,
    "inspectionId" ${text} not null references inspections on delete cascade,
    position integer not null,
    "fleetId" ${text} not null,
    "driverId" ${text} not null,
    "vehicleId" ${text} not null,
    "defectId" ${text} not null,
    severity ${text} not null,
    urgency ${text} generated always as (case severity when 'major' then '2' else '1' end) stored,
    "continuesDefectId" ${text},
    "orderedAt" ${text} not null,
    "receivedAt" ${text} not null,
    "contentHash" text,
    "alertId" ${text} not null,
    state ${text} not null,
    "repairedAt" ${text},
    "repairNote" text,
    "repairedBy" ${text},
    "repairedByName" text,
    search text not null,
    content text not null,
    check (state = case when "repairedAt" is null then 'open' else 'repaired' end)
  );
  create index defects_of_inspection on defects ("inspectionId");
  create index defects_of_alert on defects ("alertId");
  create index defects_of_unit on defects ("vehicleId", "fleetId", "defectId");
  create index defects_continued on defects ("continuesDefectId")
    where "continuesDefectId" is not null;
  create index open_alerts on defects ("fleetId", urgency, "orderedAt", id)
    where id = "alertId" and state = 'open';
  create index repaired_alerts on defects ("fleetId", "repairedAt", id)
    where id = "alertId" and state = 'repaired';

  create table photos (
    "defectId" ${text} not null references defects on delete cascade,
    id ${text} not null,
    "contentHash" text not null,
    "receivedAt" ${text} not null,
    thumbnail ${bytes} not null,
    image ${bytes} not null,
    primary key ("defectId", id)
  );

  create table "dutyEvents" (
    id ${text} primary key,
    "driverId" ${text} not null references users,
    status text not null,
    at ${text} not null,
    location text not null,
    "editedFrom" ${text},
    "originalId" ${text},
    "recordedAt" ${text} not null,
    late integer not null,
    note text not null,
    "receivedAt" ${text} not null,
    "keptUntil" ${text} not null,
    "contentHash" text not null
  );
  create index duty_events_of_driver on "dutyEvents" ("driverId", at);
  create index duty_event_corrections on "dutyEvents" ("originalId") where "originalId" is not null;

  create table "shiftPunches" (
    id ${text} primary key,
    "driverId" ${text} not null references users,
    "inAt" ${text} not null,
    "outAt" ${text},
    "addedAt" ${text},
    "receivedAt" ${text} not null,
    "keptUntil" ${text} not null
  );
  create index shift_punches_of_driver on "shiftPunches" ("driverId", (coalesce("outAt", 'open')));

  create table "dayCertifications" (
    id ${text} primary key,
    "driverId" ${text} not null references users,
    date ${text} not null,
    "certifiedAt" ${text} not null,
    "receivedAt" ${text} not null,
    "keptUntil" ${text} not null,
    "contentHash" text not null
  );
  create index day_certifications_of_driver on "dayCertifications" ("driverId", date);

  create table "priorHours" (
    id ${text} primary key,
    "driverId" ${text} not null references users,
    "recordedAt" ${text} not null,
    days text not null,
    "lastDate" ${text} not null,
    "receivedAt" ${text} not null,
    "keptUntil" ${text} not null,
    "contentHash" text not null
  );
  create index prior_hours_of_driver on "priorHours" ("driverId", "lastDate")
`;

// With the "C" collation PostgreSQL orders keys as SQLite does, whatever its locale.
const TYPES = {
  sqlite: { text: "text", bytes: "blob" },
  postgres: { text: 'text collate "C"', bytes: "bytea" },
};

export async function createTables(db, engine) {
  for (const statement of schema(TYPES[engine]).split(";")) await sql.raw(statement).execute(db);
}
