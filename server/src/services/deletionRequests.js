import { randomUUID } from "node:crypto";
import { orderingTime } from "@tih/rules";
import * as requests from "../data/deletionRequests.js";
import { withFleetLock } from "../data/fleets.js";
import { eraseSettingChanges } from "../data/settingChanges.js";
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

const isDropped = (request) => Boolean(request.withdrawnAt || request.declinedAt);

/** With an `id`, the request may have waited in a phone's queue, and may come more than once. */
async function startRequest(context, caller, userId, { id, at }) {
  const { fleetId } = caller;
  const now = context.now();
  const request = await withFleetLock(context.db, fleetId, async (trx) => {
    const last = await requests.findDeletionRequest(trx, { fleetId, userId });
    const stands = last && !isDropped(last);
    if (last?.completedAt || (id ? id === last?.id : stands)) return last;
    if (id && (await requests.findDeletionRequest(trx, { id }))) throw errors.idConflict();
    await requests.replaceDeletionRequest(trx, {
      id: id ?? randomUUID(),
      fleetId,
      userId,
      requestedAt: stands ? last.requestedAt : orderingTime(at ?? now, now),
      startedByAdmin: userId !== caller.id,
    });
    return requests.findDeletionRequest(trx, { fleetId, userId });
  });
  return withForecast(context, caller, request);
}

export const requestDeletion = (context, caller, queued) =>
  startRequest(context, caller, caller.id, queued);

/** For someone who has left, and so cannot ask in the app. */
export async function requestDeletionFor(context, admin, userId) {
  const user = await getUser(context.db, admin.fleetId, userId);
  if (user.active)
    throw errors.invalid("id", "Deactivate them first, or let them ask in Settings.");
  return startRequest(context, admin, user.id, {});
}

export async function listDeletionRequests(context, caller, { userId: asked, ...page }) {
  const { fleetId, driverId: userId = asked } = scopeOf(caller, "manageUsers");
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
  await eraseSettingChanges(trx, user.id, "licenceNumber");
  await setPassword(trx, user.id, { passwordHash: null, temporary: false });
  // The sessions stay only to tell the user's devices, which then erase what they hold.
  await endUploadTokens(trx, { userId: user.id }, closedAt);
}

const ENDINGS = {
  completedAt: "This request has been carried out.",
  withdrawnAt: "This request has been withdrawn.",
  declinedAt: "This request has been declined.",
};

/** Ends a waiting request by setting one of `ENDINGS`. Doing the same again changes nothing. */
async function endRequest(context, caller, which, ending, more) {
  const { fleetId } = caller;
  const ended = await withFleetLock(context.db, fleetId, async (trx) => {
    const request = await requests.findDeletionRequest(trx, { ...which, fleetId });
    if (!request) throw errors.notFound("deletion request");
    // To withdraw what was declined meanwhile asks for what is already so.
    if (request[ending] || (ending === "withdrawnAt" && isDropped(request))) return request;
    const other = Object.keys(ENDINGS).find((field) => request[field]);
    if (other) throw errors.invalid("id", ENDINGS[other]);
    const now = context.now();
    const changes = { [ending]: now, ...(await more?.(trx, request, now)) };
    await requests.updateDeletionRequest(trx, request.id, changes);
    return { ...request, ...changes };
  });
  return withForecast(context, caller, ended);
}

export const completeDeletion = (context, admin, id) =>
  endRequest(context, admin, { id }, "completedAt", async (trx, { userId }, now) => {
    await closeAccount(trx, await getUser(trx, admin.fleetId, userId), now);
  });

export const withdrawDeletion = (context, caller, id) =>
  endRequest(context, caller, { id, userId: caller.id }, "withdrawnAt");

export const declineDeletion = (context, admin, id, declineReason) =>
  endRequest(context, admin, { id }, "declinedAt", () => ({ declineReason }));
