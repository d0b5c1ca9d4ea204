import { reportModel } from "@tih/rules";
import { useEditionOf } from "./useInspections.js";
import { useNow } from "./useNow.js";
import { useTimezone } from "./useSession.js";

/** `reportModel` in the fleet's time zone, as of this minute. */
export const useReportModel = (records) =>
  reportModel({ ...records, now: useNow(), timezone: useTimezone(), editionOf: useEditionOf() });
