import { useEffect } from "react";
import { useCore } from "../context/CoreContext.js";
import { repeat } from "../device/index.js";

/** Asks the server what has changed, this often, for as long as `everyMs` is given. */
export function useChecking(everyMs) {
  const { refresh } = useCore();
  useEffect(
    () => (everyMs ? repeat(everyMs, () => refresh({ quiet: true })) : undefined),
    [everyMs, refresh],
  );
}
