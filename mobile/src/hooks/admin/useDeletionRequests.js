import { useSession } from "../useSession.js";
import { useServerChange, useServerList } from "./useServer.js";

/** An admin gets the fleet's requests, and a driver their own. */
export const useDeletionRequestList = () => useServerList("/deletion-requests");

export function useOwnDeletionRequest() {
  const { user } = useSession();
  return useDeletionRequestList().items?.find((request) => request.userId === user.id);
}

export function useDeletionActions() {
  const change = useServerChange();
  return {
    ask: () => change("post", "/deletion-requests"),
    carryOut: ({ id }) => change("post", `/deletion-requests/${id}/complete`),
  };
}
