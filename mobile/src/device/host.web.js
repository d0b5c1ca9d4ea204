import { findFocusedRoute } from "@react-navigation/native";

export const defaultServer = window.location.origin;

// The content security policy lets the page call only the server that served it.
export const canChangeServer = false;

/** In rem, so that text follows the browser's font size. */
export const scalable = (points) => `${points / 16}rem`;

/** Gives each screen a history entry, so that the browser's Back button stays in the app. */
export const linking = {
  prefixes: [],
  getPathFromState: (state) => `/?screen=${findFocusedRoute(state)?.name}`,
  getStateFromPath: () => undefined,
};

export const holdLaunchScreen = async () => {};

/** Both exist only over HTTPS or on localhost. */
export async function finishLaunch() {
  if (__DEV__ || !window.isSecureContext) return;
  await Promise.all([navigator.serviceWorker.register("/sw.js"), navigator.storage.persist()]);
}
