import { defectPlace, DO_NOT_OPERATE, unitName } from "@tih/rules";
import { useEffect, useRef, useState } from "react";
import { useCore } from "../../context/CoreContext.js";
import { attention } from "../../device/index.js";
import { isUnsent } from "../../storage/records.js";
import { currentSession } from "../../storage/tables.js";
import { fleetData } from "../../storage/views.js";
import { useChecking } from "../useChecking.js";
import { useOpenDefects } from "../useOpenDefects.js";
import { useSync } from "../useSync.js";
import { useInvalidate } from "./useServer.js";

const CHECK_EVERY_MS = 5000;

export const useOpenMajors = () => useOpenDefects().filter(({ severity }) => severity === "major");

const countUnsent = ({ records }) => Object.values(records).filter(isUnsent).length;

const defectsIn = (state) =>
  currentSession(state) && fleetData(state.fleets, currentSession(state)).openDefects;

/** Downloads as soon as a record is sent, and reads the screen anew when an alert opens or closes. */
function useFollowAlerts() {
  const { store, refresh } = useCore();
  const invalidate = useInvalidate();
  useEffect(
    () =>
      store.subscribe((state, before) => {
        if (defectsIn(state) !== defectsIn(before)) invalidate();
        if (state.records !== before.records && countUnsent(state) < countUnsent(before)) {
          refresh({ routine: true });
        }
      }),
    [store, refresh, invalidate],
  );
}

/** Keeps an admin's app up to date, and draws attention to each major defect that arrives. */
export function useAlertNews() {
  useChecking(CHECK_EVERY_MS);
  useFollowAlerts();
  const majors = useOpenMajors();
  const { downloaded } = useSync();

  useEffect(() => {
    attention.showCount(majors.length);
    return () => attention.showCount(0);
  }, [majors.length]);

  const known = useRef(null);
  useEffect(() => {
    // An alert's id may pass to another of its reports, while its fault stays the same.
    const isNew = ({ id, fault }) => !known.current.has(id) && !known.current.has(fault);
    for (const defect of known.current ? majors.filter(isNew) : []) {
      const title = `${DO_NOT_OPERATE}: ${unitName(defect.unit)}`;
      attention.notify({ title, body: `${defect.text}\n${defectPlace(defect)}`, tag: defect.id });
    }
    known.current = downloaded && new Set(majors.flatMap(({ id, fault }) => [id, fault]));
  });
}

/** A function that asks the browser to allow notifications, or null if there is nothing to ask. */
export function useAskToNotify() {
  const [mayAsk, setMayAsk] = useState(attention.mayAsk);
  return mayAsk ? () => attention.ask().then(() => setMayAsk(attention.mayAsk())) : null;
}
