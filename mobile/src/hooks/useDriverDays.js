import { dateOf } from "@tih/rules";
import { useServerChange, useServerQuery } from "./admin/useServer.js";
import { useNow } from "./useNow.js";
import { useTimezone } from "./useSession.js";

// What an admin reads and changes of a driver's hours. All of it needs a connection.

export const useToday = () => dateOf(useNow(), useTimezone());

export const useDriverDays = (id, range) => useServerQuery(`/users/${id}/logs`, range);

/** The cycle that a driver is on today, which is not yet their chosen one while a change waits. */
export function useCycleInForce(user) {
  const today = useToday();
  return useDriverDays(user.id, { from: today, to: today }).data?.items[0]?.cycle ?? user.cycle;
}

export function useBackdate(id) {
  const change = useServerChange();
  return (backdating) => change("post", `/users/${id}/backdatings`, backdating);
}
