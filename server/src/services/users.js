import { randomUUID } from "node:crypto";
import { can, dateOf } from "@tih/rules";
import { withFleetLock } from "../data/fleets.js";
import { deleteSessionsOf } from "../data/sessions.js";
import { insertSettingChanges } from "../data/settingChanges.js";
import { endUploadTokens } from "../data/uploadTokens.js";
import { findUser, insertUser, listUsers, saveUser } from "../data/users.js";
import { findVehicles } from "../data/vehicles.js";
import { isUniqueViolation } from "../database/queries.js";
import { errors } from "../errors.js";
import { randomPassword } from "./passwords.js";
import { saveUserChange } from "./userSettings.js";

export async function getUser(db, fleetId, id) {
  const user = await findUser(db, fleetId, id);
  if (!user) throw errors.notFound("user");
  return user;
}

function explainTakenEmail(error) {
  if (!isUniqueViolation(error)) throw error;
  throw errors.duplicate("email", "Someone already has this e-mail address.");
}

async function checkAssignment(db, { fleetId, assignedVehicleId }) {
  if (assignedVehicleId === null) return;
  const [vehicle] = await findVehicles(db, fleetId, [assignedVehicleId]);
  if (!vehicle?.active) {
    throw errors.invalid("assignedVehicleId", "Choose one of the fleet's vehicles in service.");
  }
}

/** Refuses to leave a fleet with nobody to run it. Call it under the fleet's lock. */
export async function checkNotLastAdmin(trx, user, field) {
  const admins = await listUsers(trx, user.fleetId, { role: "admin", active: true });
  const managers = admins.filter((admin) => can(admin, "manageUsers"));
  if (managers.length === 1 && managers[0].id === user.id) throw errors.lastAdmin(field);
}

/** A new user with a temporary password, for `storeUser`. Hashing is slow, so hold no lock. */
export async function prepareUser({ now, passwords }, fleetId, fields) {
  const temporaryPassword = randomPassword();
  const passwordHash = await passwords.hash(temporaryPassword);
  const user = {
    id: randomUUID(),
    fleetId,
    ...fields,
    active: true,
    mustChangePassword: true,
    createdAt: now(),
    closedAt: null,
  };
  return { user, passwordHash, temporaryPassword };
}

export async function storeUser(trx, { user, passwordHash }) {
  await checkAssignment(trx, user);
  await insertUser(trx, user, passwordHash).catch(explainTakenEmail);
}

export async function addUser(context, fleetId, fields) {
  const prepared = await prepareUser(context, fleetId, fields);
  await withFleetLock(context.db, fleetId, (trx) => storeUser(trx, prepared));
  return { ...prepared.user, temporaryPassword: prepared.temporaryPassword };
}

async function getOpenAccount(db, fleetId, id) {
  const user = await getUser(db, fleetId, id);
  if (user.closedAt) throw errors.invalid("id", "This account is closed and cannot be changed.");
  return user;
}

export const changeUser = ({ db, now }, { fleetId, id: madeBy }, id, changes) =>
  withFleetLock(db, fleetId, async (trx) => {
    const before = await getOpenAccount(trx, fleetId, id);
    const user = { ...before, ...changes };
    if (!user.active) await checkNotLastAdmin(trx, before, "active");
    if (!can(user, "manageUsers")) {
      await checkNotLastAdmin(trx, before, can(user, "drive") ? "role" : "access");
    }
    await checkAssignment(trx, user);
    await saveUserChange(trx, before, user, { madeAt: now(), madeBy }).catch(explainTakenEmail);
    if (!user.active) await endUploadTokens(trx, { userId: id }, now());
    // Old tokens are kept while deactivated only to say so. A lost phone must not get back in.
    if (user.active && !before.active) await deleteSessionsOf(trx, id);
    return user;
  });

/** Makes a setting hold from an earlier day on, in place of whatever it has been since. */
export const backdateSetting = ({ db, now }, admin, id, { setting, value, from, reason }) =>
  withFleetLock(db, admin.fleetId, async (trx) => {
    const before = await getOpenAccount(trx, admin.fleetId, id);
    const madeAt = now();
    if (from > dateOf(madeAt, admin.timezone))
      throw errors.invalid("from", "This date is in the future.");
    const user = { ...before, [setting]: value };
    await saveUser(trx, user);
    await insertSettingChanges(trx, id, [
      { setting, was: before[setting], value, madeAt, madeBy: admin.id, backdatedTo: from, reason },
    ]);
    return user;
  });
