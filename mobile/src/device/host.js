import * as SplashScreen from "expo-splash-screen";

// What differs between the installed app and the page that the server serves.

export { randomUUID as newId } from "expo-crypto";
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

export const defaultServer = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

export const canChangeServer = true;

/**
 * scrypt's N for an offline password. Hermes compiles nothing, so the browser's cost would hold up
 * each sign-in for seconds. Here the hash is also behind the Keychain or the Keystore.
 */
export const passwordCost = 2 ** 11;

/** A phone scales text to the user's setting by itself. */
export const scalable = (points) => points;

/** React Navigation follows Android's back button by itself. */
export const followBackButton = () => {};

/** A phone clears an app's documents only when the app is removed. */
export const keepsStorage = async () => true;

export const holdLaunchScreen = () => SplashScreen.preventAutoHideAsync();

export const finishLaunch = () => SplashScreen.hideAsync();
