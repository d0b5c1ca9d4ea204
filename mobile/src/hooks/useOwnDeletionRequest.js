import { toIso } from "@tih/rules";
import { useEffect, useRef } from "react";
import { useCore, useLocal } from "../context/CoreContext.js";
import { newId } from "../device/index.js";
import { isUnsent, rowsOf } from "../storage/records.js";
import { useDeletionRequestOf } from "./admin/useDeletionRequests.js";
import { useSession } from "./useSession.js";

/**
 * The signed-in user's `request`, which they `ask` for and `withdraw` through the queue. While the
 * server cannot say, it is the last one made on this device: `{id, requestedAt, withdrawnAt?}`.
 */
export function useOwnDeletionRequest() {
  const { records, clock } = useCore();
  const session = useSession();
  const { request, isKnown, refetch } = useDeletionRequestOf(session.user.id);
  const last = rowsOf(
    useLocal((state) => state.records),
    session,
  )
    .filter(({ entity }) => ["deletionRequest", "deletionWithdrawal"].includes(entity))
    .sort((a, b) => a.seq - b.seq)
    .pop();
  const isWaiting = Boolean(last) && isUnsent(last) && !last.outbox[0].refused;

  const wasWaiting = useRef(isWaiting);
  useEffect(() => {
    if (wasWaiting.current && !isWaiting) refetch();
    wasWaiting.current = isWaiting;
  }, [isWaiting, refetch]);

  const { id, at } = last?.payload ?? {};
  const local = last && {
    id,
    requestedAt: at,
    withdrawnAt: last.entity === "deletionWithdrawal" && at,
  };
  const shown = isWaiting || !isKnown ? local : request;
  return {
    request: shown,
    isWaiting,
    ask: () => records.add("deletionRequest", { id: newId(), at: toIso(clock.now()) }),
    withdraw: () => records.add("deletionWithdrawal", { id: shown.id, at: toIso(clock.now()) }),
  };
}
