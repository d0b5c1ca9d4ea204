import { useIsFocused } from "@react-navigation/native";
import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { MINUTE_MS } from "@tih/rules";
import { useCallback, useEffect, useMemo, useState } from "react";
import { ApiError } from "../../api/ApiError.js";
import { useCore } from "../../context/CoreContext.js";

const SERVER = "server";
const TYPING_PAUSE_MS = 250;

/** A screen asks again whenever it comes back into view, and each minute while it stays there. */
const useLive = (wanted = true) => ({
  enabled: useIsFocused() && wanted,
  refetchInterval: MINUTE_MS,
});

/** With no `path`, nothing is asked. A new `version` asks again; other options are react-query's. */
export function useServerQuery(path, params, { version, ...options } = {}) {
  const { account } = useCore();
  return useQuery({
    queryKey: [SERVER, path, params, version],
    queryFn: () => account.api().get(path, params),
    ...useLive(Boolean(path)),
    ...options,
  });
}

/** What PagedList shows: `{query, items, search, setSearch}`. */
export function useServerList(path, filters) {
  const { account } = useCore();
  const [search, setSearch] = useState("");
  const [q, setQ] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setQ(search.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);

  const listKey = hashKey([path, filters]);
  const query = useInfiniteQuery({
    queryKey: [SERVER, listKey, q],
    queryFn: ({ pageParam: after }) => account.api().get(path, { ...filters, q, after }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    // Rows stay while a search is typed, but never under another filter's name.
    placeholderData: (shown, last) => (last?.queryKey[1] === listKey ? shown : undefined),
    ...useLive(Boolean(path)),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return { query, items, search, setSearch };
}

/** Reads anew what is on screen. */
export function useInvalidate() {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: [SERVER] }), [queryClient]);
}

/** A function that makes a call which cannot wait in the queue. */
export function useServerRequest() {
  const { account } = useCore();
  return async (method, url, data = {}, timeout) => {
    try {
      return await account.api().request({ method, url, data, ...(timeout && { timeout }) });
    } catch (error) {
      if (error.kind !== "unreachable") throw error;
      throw new ApiError(error.kind, "This change needs a connection. Try again when it is back.", {
        cause: error,
      });
    }
  };
}

/** The same, for a change: it then reads anew both the screen and this device's copy of the fleet. */
export function useServerChange() {
  const request = useServerRequest();
  const { refresh } = useCore();
  const invalidate = useInvalidate();
  // After a failure too: only the reply may have been lost.
  return (...call) =>
    request(...call).finally(() => {
      refresh();
      invalidate();
    });
}
