import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { fakeAsyncStorage } from "../../support/asyncStorage.js";
import { createDisk } from "../../support/disk.js";

// The native modules under the libraries, each as its Kotlin and Swift sources behave.

/** What a test sets and inspects. */
export const phone = {};

const platform = () => require("react-native").Platform;
const files = () => require("expo-file-system");

export function writeToCache(bytes, extension) {
  const file = new (files().File)(files().Paths.cache, `${randomUUID()}.${extension}`);
  file.write(bytes);
  return file.uri;
}

export const readFile = (uri) => Buffer.from(new (files().File)(uri).bytesSync());

/** Ends the app's process as far as storage can tell, and starts another. */
export function relaunch() {
  phone.app?.kill();
  phone.app = phone.disk.launch();
  phone.storage = fakeAsyncStorage(platform().OS, phone.disk, phone.app);
}

export function resetPhone() {
  for (const entry of files().Paths.document.list()) entry.delete();
  Object.assign(phone, {
    disk: createDisk(),
    keychain: new Map(),
    allows: { camera: true, storage: true },
    /** What the user does in the camera or library: JPEG bytes, or none to back out. */
    picks: [],
    staysInCamera: false,
    pickerOptions: null,
    pendingResult: null,
    heldImages: new Set(),
    printed: [],
    shared: [],
    haptics: [],
    splash: [],
    dialogs: [],
  });
  relaunch();
}

const permission = (granted) => ({ granted, status: granted ? "granted" : "denied" });

export const pickerResult = (images) =>
  images.length === 0
    ? { canceled: true, assets: null }
    : { canceled: false, assets: images.map((bytes) => ({ uri: writeToCache(bytes, "jpg") })) };

function pick(options) {
  phone.pickerOptions = options;
  return phone.staysInCamera ? new Promise(() => {}) : pickerResult(phone.picks.splice(0));
}

const imagePicker = {
  requestCameraPermissionsAsync: async () => permission(phone.allows.camera),
  // Reading storage is not in the manifest, so Android would deny a request that included it.
  requestMediaLibraryPermissionsAsync: async (writeOnly) =>
    permission(writeOnly && phone.allows.storage),
  async launchCameraAsync(options) {
    const needsStorage = platform().OS === "android" && platform().Version < 29;
    if (!phone.allows.camera || (needsStorage && !phone.allows.storage)) {
      throw new Error("User rejected permissions");
    }
    return pick(options);
  },
  launchImageLibraryAsync: async (options) => pick(options),
  // Android only, and it gives its result once.
  ...(process.env.EXPO_OS === "android" && {
    async getPendingResultAsync() {
      const result = phone.pendingResult;
      phone.pendingResult = null;
      return result;
    },
  }),
};

/** Native memory that lasts until `release()`. */
function held(methods) {
  const object = { ...methods, release: () => phone.heldImages.delete(object) };
  phone.heldImages.add(object);
  return object;
}

/** Both platforms turn an image upright as they load it, and save it with no metadata. */
function manipulate(uri) {
  let size;
  const context = held({
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const image = sharp(readFile(uri)).autoOrient();
      if (size) image.resize({ ...size, fit: "fill" });
      const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      async function saveAsync({ format, compress }) {
        const saved = sharp(data, { raw: { width, height, channels } });
        const bytes = await saved.toFormat(format, { quality: compress * 100 }).toBuffer();
        return { uri: writeToCache(bytes, format), width, height };
      }
      return held({ width, height, saveAsync });
    },
  });
  return context;
}

export const nativeModules = {
  ExponentImagePicker: imagePicker,
  ExpoImageManipulator: { manipulate },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => phone.keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) =>
      void phone.keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  },
  ExpoPrint: {
    async printToFileAsync(options) {
      phone.printed.push(options);
      return { uri: writeToCache(`%PDF ${options.html}`, "pdf"), numberOfPages: 1 };
    },
  },
  ExpoSharing: {
    shareAsync: async (uri, options) =>
      void phone.shared.push({ uri, text: `${readFile(uri)}`, ...options }),
  },
  ExpoHaptics: { impactAsync: async (style) => void phone.haptics.push(style) },
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => phone.splash.push("held") > 0,
    hide: () => void phone.splash.push("hidden"),
  },
};

const withCallback =
  (name) =>
  (...args) => {
    const callback = args.pop();
    phone.storage[name](...args).then(
      (result) => callback(null, result),
      (error) => callback([{ message: error.message }]),
    );
  };

export const nativeAsyncStorage = Object.fromEntries(
  ["getAllKeys", "multiGet", "multiSet", "multiRemove"].map((name) => [name, withCallback(name)]),
);

/** Android's date and time dialogs. */
export const nativeDialog = {
  open: (options) => new Promise((choose) => phone.dialogs.push({ ...options, choose })),
};

export const nativeNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  // iOS does not say whether the internet can be reached, which is when NetInfo would ask by itself.
  getCurrentState: async () => ({ type: "wifi", isConnected: true, details: {} }),
};
