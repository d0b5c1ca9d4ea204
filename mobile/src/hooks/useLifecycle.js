import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useLocal } from "../context/CoreContext.js";
import { START_DELAY_MS } from "../core.js";
import { backgroundWork, finishLaunch, keepsStorage, watchConnection } from "../device/index.js";
import { countPending } from "../sync/queueItems.js";

const hasPending = (state) => countPending(Object.values(state.records)) > 0;

/**
 * Starts the background work, and syncs when the app returns or the connection does. What is still
 * pending when the app is left is handed to the system.
 */
export function useLifecycle(core) {
  useEffect(() => {
    const { store } = core;
    const starting = setTimeout(core.start, START_DELAY_MS);
    Promise.all([
      finishLaunch(),
      keepsStorage().then((isKept) => store.setState({ storageAtRisk: !isKept })),
    ]).catch((launchError) => store.setState({ launchError }));
    const stopWatching = watchConnection((connected) => {
      if (connected) core.sync();
      else store.setState({ online: false });
    });
    const waking = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") core.sync();
      // With no screen to tell, and no harm: the queue is sent when the app is next opened.
      if (state === "background")
        backgroundWork.want(hasPending(store.getState())).catch(console.warn);
    });
    return () => {
      clearTimeout(starting);
      core.stop();
      stopWatching();
      waking.remove();
    };
  }, [core]);
}

const hasFailedSend = (state) =>
  Object.values(state.records).some((row) => row.outbox.some((send) => send.attempts > 0));

/** Records are held up in a browser that has not promised to keep them. */
export const useRecordsAtRisk = () =>
  useLocal(
    (state) => Boolean(state.storageAtRisk) && (state.online ? hasFailedSend : hasPending)(state),
  );
