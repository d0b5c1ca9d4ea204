import { addDays, dateOf, LATEST_EDITION, LIMITS } from "@tih/rules";
import { listOpenAlerts } from "../data/alerts.js";
import { findFleet } from "../data/fleets.js";
import { lastInspectedAt, listInspections } from "../data/inspections.js";
import { findUser } from "../data/users.js";
import { listActiveVehicles } from "../data/vehicles.js";
import { hoursWindow, readHoursRecords } from "./hours.js";

/** All that a phone needs to work offline. */
export async function readBootstrap({ db, now }, { id, fleetId, timezone }) {
  const serverTime = now();
  const firstDate = addDays(dateOf(serverTime, timezone), -LIMITS.phoneHistoryDays);
  const window = hoursWindow(timezone, firstDate);
  const latest = await lastInspectedAt(db, id);
  const from = latest && latest < window.from ? latest : window.from;
  return {
    ...LATEST_EDITION,
    user: await findUser(db, fleetId, id),
    fleet: await findFleet(db, fleetId),
    vehicles: await listActiveVehicles(db, fleetId),
    openDefects: await listOpenAlerts(db, fleetId),
    inspections: (await listInspections(db, { fleetId, driverIds: [id], from })).reverse(),
    ...(await readHoursRecords(db, id, window)),
    serverTime,
  };
}
