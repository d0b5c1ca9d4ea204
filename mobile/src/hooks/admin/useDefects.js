import { useIsFocused } from "@react-navigation/native";
import { defectPlace, matchesWords, unitKeywords } from "@tih/rules";
import { useEffect, useMemo, useState } from "react";
import { useCore, useLocal } from "../../context/CoreContext.js";
import { repeat } from "../../device/index.js";
import { fullHistory, groupAlerts, openAlerts } from "../../storage/alerts.js";
import { rowsOf } from "../../storage/records.js";
import { useSession } from "../useSession.js";
import { useSync } from "../useSync.js";
import { useServerList, useServerQuery } from "./useServer.js";

export { answering, fixToConfirm } from "../../storage/alerts.js";

const PHOTOS_EVERY_MS = 5000;

/** The fleet's open alerts. They come from this device's copy, so they are there offline too. */
export function useOpenAlerts() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  const fleets = useLocal((state) => state.fleets);
  return openAlerts(records, fleets, session);
}

const wordsOf = (alert) =>
  [
    defectPlace(alert),
    unitKeywords(alert.unit),
    alert.text,
    ...alert.history.reports.flatMap(({ driverName, note }) => [driverName, note]),
  ].join(" ");

/** Open alerts as PagedList takes them. The first of each run has its `group`. */
export function useOpenAlertList({ severity, byUnit } = {}) {
  const alerts = useOpenAlerts();
  const { downloaded, refreshError, busy, refresh } = useSync();
  const [search, setSearch] = useState("");
  const items = useMemo(() => {
    const passes = (alert) =>
      (!severity || alert.severity === severity) &&
      (!search.trim() || matchesWords(wordsOf(alert), search));
    return groupAlerts(alerts.filter(passes), { byUnit }).flatMap((group) =>
      group.alerts.map((alert, index) => (index === 0 ? { ...alert, group } : alert)),
    );
  }, [alerts, severity, byUnit, search]);
  const query = { error: refreshError, isFetching: busy, refetch: refresh };
  return { query, items: downloaded ? items : undefined, search, setSearch };
}

/** With no `filters`, nothing is asked. */
export const useClosedAlertList = (filters) =>
  useServerList(filters && "/defects", { state: "repaired", ...filters });

/** `{query, history, alerts}` for one report. `alerts` are the fleet's open ones. */
export function useDefectHistory(id) {
  const query = useServerQuery(`/defects/${id}`);
  const session = useSession();
  const records = useLocal((state) => state.records);
  const alerts = useOpenAlerts();
  const history = useMemo(
    () => fullHistory(id, query.data, alerts, records, session),
    [id, query.data, alerts, records, session],
  );
  // A report that came by a download has no photos yet, and its photos come after it.
  const awaitsPhotos =
    useIsFocused() &&
    query.isSuccess &&
    [...history.reports, ...query.data.actions].some(
      ({ photoIds, photoUris }) => !photoUris || photoUris.length < photoIds.length,
    );
  const { refetch } = query;
  useEffect(
    () =>
      awaitsPhotos ? repeat(PHOTOS_EVERY_MS, () => refetch({ cancelRefetch: false })) : undefined,
    [awaitsPhotos, refetch],
  );
  return { query, history, alerts };
}

const isForAdminToRead = (entry) => !entry.kind || entry.kind === "reopened";

/**
 * Splits a history into what the admin has `seen`, and the `news`: reports and reopenings that came
 * while it was on screen. They count as seen only once acknowledged, since one may arrive under the
 * admin's finger or behind a form. `isSettled` says that the first reading of it is complete.
 */
export function useSeenHistory(history, isSettled) {
  const { user } = useSession();
  const [seenIds, setSeenIds] = useState(null);
  const entries = [...history.reports, ...history.actions];
  const acknowledge = () => setSeenIds(new Set(entries.map(({ id }) => id)));
  if (isSettled && !seenIds) acknowledge();
  const isNews = (entry) =>
    Boolean(seenIds) &&
    !seenIds.has(entry.id) &&
    isForAdminToRead(entry) &&
    entry.authorId !== user.id;
  const keeping = (test) => ({
    reports: history.reports.filter(test),
    actions: history.actions.filter(test),
  });
  return { seen: keeping((entry) => !isNews(entry)), news: keeping(isNews), acknowledge };
}

/** This admin's closings that turned out to be second, until `dismiss` is called on each. */
export function useSecondClosings() {
  const { store } = useCore();
  const session = useSession();
  const records = useLocal((state) => state.records);
  return useMemo(
    () =>
      rowsOf(records, session)
        // A row with no `seq` was only downloaded: the admin was told where they wrote it.
        .filter((row) => row.payload.closedBefore && row.seq > 0 && !row.told)
        .map((row) => ({
          ...row.payload,
          dismiss: () => store.stage([["records", row.key, { ...row, told: true }]]),
        })),
    [store, records, session],
  );
}
