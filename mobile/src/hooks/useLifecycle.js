import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { START_DELAY_MS } from "../core.js";
import { finishLaunch, watchConnection } from "../device/index.js";

/** Starts the background work, and syncs when the app returns or the connection does. */
export function useLifecycle(core) {
  useEffect(() => {
    const starting = setTimeout(core.start, START_DELAY_MS);
    finishLaunch().catch((launchError) => core.store.setState({ launchError }));
    const stopWatching = watchConnection((connected) => {
      if (connected) core.sync();
      else core.store.setState({ online: false });
    });
    const waking = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") core.sync();
    });
    return () => {
      clearTimeout(starting);
      core.stop();
      stopWatching();
      waking.remove();
    };
  }, [core]);
}
