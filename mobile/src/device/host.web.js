import { v4 } from "uuid";

// expo-crypto makes uuids in a browser only over HTTPS or on localhost.
export const newId = () => v4();

export { View as GestureRoot } from "react-native";

export const defaultServer = window.location.origin;

// The content security policy lets the page call only the server that served it.
export const canChangeServer = false;

/** scrypt's N for an offline password: 16 MB, and about a fifth of a second. */
export const passwordCost = 2 ** 14;

/** In rem, so that text follows the browser's font size. */
export const scalable = (points) => `${points / 16}rem`;

/** Makes the browser's Back button work as Android's does, with one spare history entry. */
export function followBackButton(navigation) {
  const { history } = window;
  const keepSpareEntry = () => {
    if (navigation.canGoBack() && !history.state?.spare) history.pushState({ spare: true }, "");
  };
  // Each of the app's own entries has a state. One without is an address that was typed.
  history.replaceState({ ...history.state }, "");
  navigation.addListener("state", keepSpareEntry);
  keepSpareEntry();
  window.onpopstate = ({ state }) => {
    if (!state || state.spare) return;
    if (navigation.canGoBack()) navigation.goBack();
    else history.back();
    keepSpareEntry();
  };
}

export const holdLaunchScreen = async () => {};

/**
 * Asks the browser never to clear the app's storage, which it can promise only over HTTPS or on
 * localhost. From the home screen, the user has done all that can be done.
 */
export const keepsStorage = async () =>
  (window.isSecureContext && (await navigator.storage.persist())) ||
  window.matchMedia("(display-mode: standalone)").matches;

/** A service worker exists only over HTTPS or on localhost. */
export async function finishLaunch() {
  if (__DEV__ || !window.isSecureContext) return;
  await navigator.serviceWorker.register("/sw.js");
}
