import { auditPeriod, dateOf, MINUTE_MS, toIso } from "@tih/rules";
import { useMemo } from "react";
import { useCore, useLocal } from "../../context/CoreContext.js";
import { newId } from "../../device/index.js";
import { isUnsent, rowsOf } from "../../storage/records.js";
import { useNow } from "../useNow.js";
import { useSession, useTimezone } from "../useSession.js";
import { useServerList, useServerQuery } from "./useServer.js";

// Counting reads every driver's last 6 months, so it is done less often than the other tiles.
const COUNT_EVERY_MS = 5 * MINUTE_MS;

export const useAuditPeriod = () => auditPeriod(dateOf(useNow(), useTimezone()));

function useOwnNotes() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  return useMemo(
    () => rowsOf(records, session).filter((row) => row.entity === "exceptionNote"),
    [records, session],
  );
}

/** A function that adds to an exception the notes made here that the server's copy lacks. */
function useWithOwnNotes() {
  const rows = useOwnNotes();
  const { name: authorName } = useSession().user;
  return (exception) => {
    const own = rows
      .filter(({ payload }) => payload.exception.id === exception.id)
      .filter(({ payload }) => !exception.notes.some(({ id }) => id === payload.id))
      .map((row) => ({ ...row.payload, authorName, unsent: isUnsent(row) }));
    return own.length > 0 ? { ...exception, notes: [...exception.notes, ...own] } : exception;
  };
}

export function useExceptionList(filters) {
  const list = useServerList("/exceptions", filters);
  const withOwnNotes = useWithOwnNotes();
  return { ...list, items: list.items?.map(withOwnNotes) };
}

/** `exception` is undefined once it has cleared. */
export function useException({ id, date, driverId, vehicleId }) {
  const whose = driverId ? { driverIds: driverId } : { vehicleIds: vehicleId };
  const query = useServerQuery("/exceptions", { from: date, to: date, ...whose, limit: 200 });
  const withOwnNotes = useWithOwnNotes();
  const found = query.data?.items.find((exception) => exception.id === id);
  return { query, exception: found && withOwnNotes(found) };
}

/** How many exceptions of the last 6 months have no note. Each note that is sent has it counted anew. */
export function useExceptionCount() {
  const notesSent = useOwnNotes().filter((row) => !isUnsent(row)).length;
  const options = {
    staleTime: COUNT_EVERY_MS,
    refetchInterval: COUNT_EVERY_MS,
    version: notesSent,
  };
  return useServerQuery("/exceptions/count", useAuditPeriod(), options);
}

export function useAddNote() {
  const { records, clock } = useCore();
  return ({ id, kind, date, driverId, vehicleId, unit }, note) =>
    records.add("exceptionNote", {
      id: newId(),
      at: toIso(clock.now()),
      note,
      exception: { id, kind, date, driverId, vehicleId, unit },
    });
}
