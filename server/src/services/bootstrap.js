import { addDays, can, dateOf, FLEET_LISTS, LATEST_EDITION, LIMITS } from "@tih/rules";
import { listNewRepairs, listOpenDefects } from "../data/alerts.js";
import { findLogEnd } from "../data/changes.js";
import { listActionsBy } from "../data/defectActions.js";
import { listOwnEquipment, listStandingEquipment } from "../data/equipment.js";
import { findFleet } from "../data/fleets.js";
import { lastInspectedAt, listInspections } from "../data/inspections.js";
import { findUser } from "../data/users.js";
import { listActiveVehicles } from "../data/vehicles.js";
import { listOpenHistories } from "./defectHistories.js";
import { readHoursRecords } from "./hours.js";
import { hoursWindow } from "./periods.js";
import { readCurrentReports, readOwnCountersignatures, withOwnLaterDefects } from "./takeOvers.js";
import { readSettingsHistory } from "./userSettings.js";

async function readOwnUser({ db, caller, window }) {
  const user = await findUser(db, caller.fleetId, caller.id);
  return { ...user, settingsHistory: await readSettingsHistory(db, user, window) };
}

async function readOwnInspections({ db, caller, window }) {
  const latest = await lastInspectedAt(db, caller.id);
  const from = latest && latest < window.from ? latest : window.from;
  const filter = { fleetId: caller.fleetId, driverIds: [caller.id], from };
  return (await listInspections(db, filter)).reverse().map(withOwnLaterDefects);
}

const ofHours = (list) => async (reading) => {
  reading.hours ??= readHoursRecords(reading.db, reading.caller.id, reading.window);
  return (await reading.hours)[list];
};

/**
 * How each part of a download is read: the user, the fleet, each of FLEET_LISTS and each kind's
 * `list`. A reader gets `{db, caller, serverTime, window}`. When only some rows have changed it
 * also gets their keys, and need not read the others.
 */
export const READERS = {
  user: readOwnUser,
  fleet: ({ db, caller }) => findFleet(db, caller.fleetId),
  vehicles: ({ db, caller }, ids) => listActiveVehicles(db, caller.fleetId, ids),
  openDefects: ({ db, caller }, ids) => listOpenDefects(db, caller.fleetId, ids),
  alerts: ({ db, caller }, ids) => listOpenHistories(db, caller.fleetId, ids),
  repairs: ({ db, caller }, unitIds) => listNewRepairs(db, caller.fleetId, unitIds),
  defectActions: ({ db, caller, window }, ids) => listActionsBy(db, caller.id, window.from, ids),
  inspections: readOwnInspections,
  currentReports: readCurrentReports,
  countersignatures: readOwnCountersignatures,
  equipment: ({ db, caller }, ids) => listStandingEquipment(db, caller.fleetId, ids),
  unitEquipment: ({ db, caller, window }) => listOwnEquipment(db, caller.id, window.from),
  dutyEvents: ofHours("dutyEvents"),
  shiftPunches: ofHours("shiftPunches"),
  dayCertifications: ofHours("dayCertifications"),
  priorHours: ofHours("priorHours"),
};

export const listsFor = (caller) =>
  Object.keys(READERS).filter((list) => {
    const verb = FLEET_LISTS[list]?.access;
    return !verb || can(caller, verb);
  });

export function startReading(caller, db, serverTime) {
  const firstDate = addDays(dateOf(serverTime, caller.timezone), -LIMITS.phoneHistoryDays);
  return { db, caller, serverTime, window: hoursWindow(caller.timezone, firstDate) };
}

/** A cursor lapses with the checklist's edition, so that a bootstrap brings the new one. */
export const cursorOf = ({ seq, tag }) => `${LATEST_EDITION.checklistVersion}.${seq}.${tag}`;

/** All that a phone needs to work offline. */
export async function readBootstrap({ db, now }, caller) {
  // Taken first: what is written while the lists are read comes again as a change.
  const cursor = cursorOf(await findLogEnd(db, caller.fleetId));
  const reading = startReading(caller, db, now());
  const bootstrap = { ...LATEST_EDITION, cursor, serverTime: reading.serverTime };
  for (const list of listsFor(caller)) bootstrap[list] = await READERS[list](reading);
  return bootstrap;
}
