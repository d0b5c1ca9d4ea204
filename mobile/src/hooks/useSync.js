import { isClockWrong, labelOf, timeOf } from "@tih/rules";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useCore, useLocal } from "../context/CoreContext.js";
import { rowsOf } from "../storage/records.js";
import { currentSession } from "../storage/tables.js";
import { countPending, queueItems } from "../sync/queueItems.js";
import { useSession } from "./useSession.js";

export function usePendingCount() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  return useMemo(() => countPending(rowsOf(records, session)), [records, session]);
}

/** Everyone's unsent records on this device, of which others may see only the number. */
export const useDevicePendingCount = () =>
  useLocal((state) => countPending(Object.values(state.records)));

export const useOthersPendingCount = () => useDevicePendingCount() - usePendingCount();

/** How many minutes this device's clock was ahead at the last download, or 0 if about right. */
export const useClockError = () =>
  useLocal(({ clockAheadMin = 0 }) => (isClockWrong(clockAheadMin) ? clockAheadMin : 0));

export function useQueue() {
  const { queue } = useCore();
  const session = useSession();
  const records = useLocal((state) => state.records);
  const items = useMemo(
    () =>
      queueItems(records, session).map((item) => ({
        ...item,
        label: labelOf(item),
        time: timeOf(item),
      })),
    [records, session],
  );
  return { items, sendAgain: queue.sendAgain };
}

export function useSync() {
  const { sync, refresh } = useCore();
  const status = useLocal(
    useShallow((state) => ({
      online: state.online,
      busy: state.sending || state.refreshing,
      refreshError: state.refreshError,
      launchError: state.launchError,
      downloaded: Boolean(currentSession(state).downloaded),
    })),
  );
  return { ...status, refresh, sendNow: () => sync({ evenIfAskedToWait: true }) };
}

/** Stored rows that could not be read and that the user has not yet acknowledged. */
export function useDamaged() {
  const { store } = useCore();
  const damaged = useLocal((state) => state.damaged);
  const unseen = Object.entries(damaged).filter(([, row]) => !row.seen);
  return {
    total: Object.keys(damaged).length,
    unseen: unseen.length,
    acknowledge: () =>
      store.stage(unseen.map(([id, row]) => ["damaged", id, { ...row, seen: true }])),
  };
}
