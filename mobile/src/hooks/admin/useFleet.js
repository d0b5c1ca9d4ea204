import { useSession } from "../useSession.js";
import { useServerChange, useServerQuery } from "./useServer.js";

export function useFleet() {
  const stored = useSession().fleet;
  const change = useServerChange();
  return {
    fleet: useServerQuery("/fleet").data ?? stored,
    save: (fields) => change("patch", "/fleet", fields),
  };
}
