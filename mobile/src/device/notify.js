import { AppState } from "react-native";

// A phone has no tab to title, and with no push service it hears news only while the app is in front.

export const attention = {
  showCount() {},
  notify() {},
  mayAsk: () => false,
};

/** Runs `task` every so often while the app is in front. Returns the function that stops it. */
export function repeat(everyMs, task) {
  const timer = setInterval(() => AppState.currentState !== "background" && task(), everyMs);
  return () => clearInterval(timer);
}
