import { useServerChange, useServerList, useServerQuery } from "./useServer.js";

export const isDropped = (request) => Boolean(request.withdrawnAt || request.declinedAt);

export const useDeletionRequestList = () => useServerList("/deletion-requests", { all: true });

export function useDeletionRequestOf(userId) {
  const { data, refetch } = useServerQuery("/deletion-requests", { all: true, userId });
  return { request: data?.items[0], isKnown: Boolean(data), refetch };
}

export function useDeletionActions() {
  const change = useServerChange();
  return {
    startFor: (user) => change("post", `/users/${user.id}/deletion-request`),
    carryOut: ({ id }) => change("post", `/deletion-requests/${id}/complete`),
    decline: ({ id }, fields) => change("post", `/deletion-requests/${id}/decline`, fields),
  };
}
