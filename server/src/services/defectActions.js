import { randomUUID } from "node:crypto";
import { ACTION_KINDS, can, defectActionSchema, isClosing, isReopening } from "@tih/rules";
import { insertAction, listActionsOn } from "../data/defectActions.js";
import { findDefectRow, listDefectRows, toDefects } from "../data/defects.js";
import { withFleetLock } from "../data/fleets.js";
import { errors } from "../errors.js";
import { regroupAll } from "./alerts.js";

const idsOf = (items) => items.map(({ id }) => id);

/** A defect is the unit's, so anyone in the fleet can act on it, whoever reported it. */
async function getFleetDefect(db, { fleetId }, id) {
  const row = await findDefectRow(db, id);
  if (row?.fleetId !== fleetId) throw errors.notFound("defect");
  return row;
}

const reportsOfAlert = (db, { alertId }) => listDefectRows(db, "alertId", [alertId]);

/** Who closed these reports before, if none of them is left to close. */
function earlierClosing(covered) {
  if (covered.length === 0 || covered.some(({ state }) => state === "open")) return null;
  const [{ repairedByName, repairedAt }] = covered;
  return { authorName: repairedByName, at: repairedAt };
}

/** Stores an action on `defect` and brings its alerts up to date. Returns nothing if its id is taken. */
async function act(trx, caller, defect, fields, { receivedAt, contentHash = null }) {
  const { fleetId } = caller;
  const covers =
    fields.covers ?? idsOf(isReopening(fields) ? await reportsOfAlert(trx, defect) : [defect]);
  // A report that the server lacks, as after a restore, is covered when it arrives.
  const covered = (await listDefectRows(trx, "id", covers)).filter((it) => it.fleetId === fleetId);
  if (covered.some(({ unitId }) => unitId !== defect.unitId)) {
    throw errors.invalid("covers", "One action covers the defects of one unit.");
  }
  const reopenings = async () => (await listActionsOn(trx, fleetId, covers)).filter(isReopening);
  const { equipment, ...unit } = JSON.parse(defect.content).unit;
  const action = {
    ...fields,
    defectId: defect.id,
    unit,
    covers,
    seenReopenings: fields.seenReopenings ?? idsOf(await reopenings()),
    authorId: caller.id,
    authorName: caller.name,
    receivedAt,
    closedBefore: isClosing(fields) ? earlierClosing(covered) : null,
  };
  if (!(await insertAction(trx, fleetId, action, contentHash))) return undefined;
  await regroupAll(trx, [defect, ...covered]);
  return action;
}

export async function addDefectAction({ db, now }, caller, fields, contentHash, { id: defectId }) {
  const { verb } = ACTION_KINDS[fields.kind];
  if (verb && !can(caller, verb)) throw errors.forbidden();
  // Nothing shows that a deactivated admin did not backdate a closing. It is kept, and closes nothing.
  const kept = isClosing(fields) && !caller.active ? { ...fields, covers: [] } : fields;
  const action = await withFleetLock(db, caller.fleetId, async (trx) => {
    const defect = await getFleetDefect(trx, caller, defectId);
    return act(trx, caller, defect, kept, { receivedAt: now(), contentHash });
  });
  return action && { id: action.id, receivedAt: now(), closedBefore: action.closedBefore };
}

/**
 * Closes the reports of a defect's alert that the server held at `repairedAt`, or holds now. The
 * request has no id, so the same admin's same words are taken for a retry.
 */
export const repairDefect = ({ db, now }, admin, id, { repairNote: note, repairedAt }) =>
  withFleetLock(db, admin.fleetId, async (trx) => {
    const defect = await getFleetDefect(trx, admin, id);
    const wasHeld = (record) => !repairedAt || record.id === id || record.receivedAt <= repairedAt;
    const covers = idsOf((await reportsOfAlert(trx, defect)).filter(wasHeld));
    const earlier = await listActionsOn(trx, admin.fleetId, covers);
    const isRetry = earlier.some(
      (it) =>
        isClosing(it) &&
        it.authorId === admin.id &&
        it.note === note &&
        it.covers.includes(id) &&
        (defect.state === "repaired" || it.at === repairedAt),
    );
    if (!isRetry) {
      const receivedAt = now();
      const at = repairedAt ?? receivedAt;
      const fields = defectActionSchema.parse({ id: randomUUID(), kind: "repaired", at, note });
      const seenReopenings = idsOf(earlier.filter(isReopening).filter(wasHeld));
      await act(trx, admin, defect, { ...fields, covers, seenReopenings }, { receivedAt });
    }
    const [repaired] = await toDefects(trx, [await findDefectRow(trx, id)]);
    return repaired;
  });

/** The caller's own action on this defect that names this photo, if there is one. */
export const findActionWithPhoto = async (db, caller, defectId, photoId) =>
  (await listActionsOn(db, caller.fleetId, [defectId])).find(
    (it) => it.authorId === caller.id && it.defectId === defectId && it.photoIds.includes(photoId),
  );
