import { MINUTE_MS } from "@tih/rules";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const CHECK_EVERY_MS = 1000;

function subscribe(onChange) {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const waking = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The start of the present minute. The component redraws as each minute begins. */
export const useNow = () => useSyncExternalStore(subscribe, currentMinute);
