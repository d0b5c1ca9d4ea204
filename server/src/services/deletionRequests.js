import { randomUUID } from "node:crypto";
import * as requests from "../data/deletionRequests.js";
import { withFleetLock } from "../data/fleets.js";
import { endUploadTokens } from "../data/uploadTokens.js";
import { setPassword } from "../data/users.js";
import { errors } from "../errors.js";
import { scopeOf } from "./scope.js";
import { forecastErasure } from "./retention.js";
import { checkNotLastAdmin, getUser } from "./users.js";
import { saveUserChange } from "./userSettings.js";

const withForecast = async (context, { timezone }, request) => ({
  ...request,
  ...(await forecastErasure(context, request.userId, timezone)),
});

export async function requestDeletion(context, caller) {
  const { db, now } = context;
  const whose = { fleetId: caller.fleetId, userId: caller.id };
  await requests.insertDeletionRequest(db, { id: randomUUID(), ...whose, requestedAt: now() });
  return withForecast(context, caller, await requests.findDeletionRequest(db, whose));
}

export async function listDeletionRequests(context, caller, page) {
  const { fleetId, driverId: userId } = scopeOf(caller, "manageUsers");
  const { rows, next } = await requests.pageOfDeletionRequests(
    context.db,
    { fleetId, userId },
    page,
  );
  return { items: await Promise.all(rows.map((row) => withForecast(context, caller, row))), next };
}

async function closeAccount(trx, user, closedAt) {
  await checkNotLastAdmin(trx, user, "id");
  const erased = { email: null, licenceNumber: null, assignedVehicleId: null };
  const closed = { ...user, ...erased, active: false, closedAt };
  await saveUserChange(trx, user, closed, { madeAt: closedAt });
  await setPassword(trx, user.id, { passwordHash: null, temporary: false });
  // The sessions stay only to tell the user's devices, which then erase what they hold.
  await endUploadTokens(trx, { userId: user.id }, closedAt);
}

export async function completeDeletion(context, admin, id) {
  const { fleetId } = admin;
  const completed = await withFleetLock(context.db, fleetId, async (trx) => {
    const request = await requests.findDeletionRequest(trx, { id, fleetId });
    if (!request) throw errors.notFound("deletion request");
    if (request.completedAt) return request;
    const completedAt = context.now();
    await closeAccount(trx, await getUser(trx, fleetId, request.userId), completedAt);
    await requests.updateDeletionRequest(trx, id, { completedAt });
    return { ...request, completedAt };
  });
  return withForecast(context, admin, completed);
}
