import { useShallow } from "zustand/react/shallow";
import { useLocal } from "../context/CoreContext.js";
import { currentSession } from "../storage/tables.js";

/** `{server, user, fleet}` of whoever is or was last signed in, and the keys of their records. */
export const useSession = () =>
  useLocal(
    useShallow((state) => {
      const { server, user, fleet, owner, fleetKey } = currentSession(state) ?? {};
      return { server, user, fleet, owner, fleetKey };
    }),
  );

export const useTimezone = () => useLocal((state) => currentSession(state).fleet.timezone);
