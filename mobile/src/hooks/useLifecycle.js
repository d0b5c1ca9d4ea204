import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useLocal } from "../context/CoreContext.js";
import { START_DELAY_MS } from "../core.js";
import {
  backgroundWork,
  finishLaunch,
  forgetSharedFiles,
  keepsStorage,
  watchConnection,
} from "../device/index.js";

const hasSend = (state, test) => Object.values(state.records).some((row) => row.outbox.some(test));

/**
 * Starts the background work, and syncs when the app returns or the connection does. What is still
 * pending when the app is left is handed to the system.
 */
export function useLifecycle(core) {
  useEffect(() => {
    const { store } = core;
    const starting = setTimeout(() => {
      core.start();
      // A file that stays is tried again at the next start or share.
      forgetSharedFiles().catch(console.warn);
    }, START_DELAY_MS);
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
      if (state !== "background") return;
      // A failure has no screen to show on, and the queue is sent when the app is next opened.
      backgroundWork.want(hasSend(store.getState(), (send) => !send.refused)).catch(console.warn);
    });
    return () => {
      clearTimeout(starting);
      core.stop();
      stopWatching();
      waking.remove();
    };
  }, [core]);
}

/** Records are held up in a browser that has not promised to keep them. */
export const useRecordsAtRisk = () =>
  useLocal(
    (state) =>
      Boolean(state.storageAtRisk) && hasSend(state, (send) => !state.online || send.attempts > 0),
  );
