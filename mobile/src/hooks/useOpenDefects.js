import { useLocal } from "../context/CoreContext.js";
import { openDefects } from "../storage/openDefects.js";
import { useSession } from "./useSession.js";

/** The open defects of every unit in the fleet, major first. */
export function useOpenDefects() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  const fleets = useLocal((state) => state.fleets);
  return openDefects(records, fleets, session);
}
