import { checklistFor, latestFor, minutesValid } from "@tih/rules";
import { useMemo } from "react";
import { useLocal } from "../context/CoreContext.js";
import { editionOf, knownEditions, ownInspections } from "../storage/views.js";
import { useNow } from "./useNow.js";
import { useSession } from "./useSession.js";

/** The user's signed inspections on this device, newest first. */
export function useInspections() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  return ownInspections(records, session);
}

/** A function that gives a unit's latest report, while that is valid. */
export function useValidReports() {
  const inspections = useInspections();
  const now = useNow();
  return (unit) => {
    const report = latestFor(inspections, unit);
    return report && minutesValid(report, now) > 0 ? report : undefined;
  };
}

/** A function that gives the checklist version of a record or draft. */
export function useEditionOf() {
  const session = useSession();
  const editions = useLocal((state) => state.editions);
  return useMemo(() => {
    const known = knownEditions(editions, session);
    return (record) => editionOf(record, known);
  }, [editions, session]);
}

export const useChecklistOf = (record) => checklistFor(useEditionOf()(record), record.units);
