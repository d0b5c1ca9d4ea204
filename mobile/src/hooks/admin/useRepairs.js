import { orderingTime, toIso, toMs } from "@tih/rules";
import { useEffect } from "react";
import { useCore, useLocal } from "../../context/CoreContext.js";
import { recordKey } from "../../storage/records.js";
import { currentSession, ownerOf } from "../../storage/tables.js";
import { useReload } from "./useServer.js";

/**
 * This admin's repair of a defect, if there is one on this device:
 * `{status: "waiting" | "refused" | "sent", repairNote, lastError, sendAgain}`.
 */
export function useQueuedRepair(defectId) {
  const { queue } = useCore();
  const row = useLocal(
    (state) => state.records[recordKey(ownerOf(currentSession(state)), "repair", defectId)],
  );
  if (!row) return null;
  const [send] = row.outbox;
  return {
    status: !send ? "sent" : send.refused ? "refused" : "waiting",
    repairNote: row.payload.repairNote,
    lastError: send?.lastError,
    sendAgain: () => queue.sendAgain({ key: row.key, id: defectId }),
  };
}

export function useMarkRepaired({ id, unit, reports = [] }) {
  const { records, clock } = useCore();
  return ({ state, repairNote }) => {
    // The repair covers every report that the admin has read, even if this device's clock is slow.
    const read = reports.map(({ foundAt, receivedAt }) => toMs(orderingTime(foundAt, receivedAt)));
    const repairedAt = toIso(Math.max(clock.now(), ...read));
    return records.add("repair", { id, state, repairNote, repairedAt, unit });
  };
}

const countUnsentRepairs = ({ records }) =>
  Object.values(records).filter((row) => row.entity === "repair" && row.outbox.length > 0).length;

/** Reloads the lists each time that the queue gets a repair through. */
export function useReloadAfterRepairs() {
  const { store } = useCore();
  const reload = useReload();
  useEffect(
    () =>
      store.subscribe((state, before) => {
        if (state.records === before.records) return;
        if (countUnsentRepairs(state) < countUnsentRepairs(before)) reload();
      }),
    [store, reload],
  );
}
