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

export function writeToCache(bytes, extension, folder = "Test") {
  const file = new (files().File)(files().Paths.cache, folder, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export const readFile = (uri) => Buffer.from(new (files().File)(uri).bytesSync());

export function cachedFiles(folder = files().Paths.cache) {
  return folder.list().flatMap((entry) => (entry.list ? cachedFiles(entry) : entry.uri));
}

function failIfAsked(part) {
  if (phone.failures[part]) throw new Error(phone.failures[part]);
}

/** Ends the app's process as far as storage can tell, and starts another. */
export function relaunch() {
  phone.app?.kill();
  phone.pendingImages = null;
  phone.app = phone.disk.launch();
  phone.storage = fakeAsyncStorage(platform().OS, phone.disk, phone.app);
}

export function resetPhone() {
  const { document, cache } = files().Paths;
  for (const entry of [...document.list(), ...cache.list()]) entry.delete();
  Object.assign(phone, {
    disk: createDisk(),
    keychain: new Map(),
    allows: { camera: true, storage: true },
    /** What the user does in the camera or library: JPEG bytes, or none to back out. */
    picks: [],
    staysInPicker: false,
    hasNoSignal: false,
    /** The screen stays on while any tag is held. */
    awakeTags: new Set(),
    pickerOptions: null,
    /** The error of "picker", "keychain", "print" or "share". */
    failures: {},
    /** The background tasks that the system knows of, by name. */
    tasks: new Map(),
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

const PICKER_CACHE = "ImagePicker";
const isPng = (bytes) => `${bytes.slice(1, 4)}` === "PNG";

/** The picker copies each image to its cache, and names the copy for its type. */
function pickerResult(images) {
  if (images.length === 0) return { canceled: true, assets: null };
  const copy = (bytes) => writeToCache(bytes, isPng(bytes) ? "png" : "jpeg", PICKER_CACHE);
  return { canceled: false, assets: images.map((bytes) => ({ uri: copy(bytes) })) };
}

/** `whileAway` is what happens to the images when the picker never comes back to this screen. */
function pick(options, whileAway) {
  failIfAsked("picker");
  phone.pickerOptions = options;
  const images = phone.picks.splice(0);
  if (!phone.staysInPicker) return pickerResult(images);
  if (platform().OS === "android") {
    whileAway?.(images);
    if (images.length > 0) phone.pendingImages = images;
  }
  return new Promise(() => {});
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
    // Android's camera app writes to a file that the picker made for it, and deletes on its return.
    return pick(options, ([photo = ""]) => writeToCache(photo, "jpg", PICKER_CACHE));
  },
  launchImageLibraryAsync: async (options) => pick(options),
  // Android only. It gives its result once, and from memory: not after the process was killed.
  ...(process.env.EXPO_OS === "android" && {
    async getPendingResultAsync() {
      const images = phone.pendingImages;
      phone.pendingImages = null;
      return images && pickerResult(images);
    },
  }),
};

/** Native memory that lasts until `release()`. */
function held(methods) {
  const object = { ...methods, release: () => phone.heldImages.delete(object) };
  phone.heldImages.add(object);
  return object;
}

/** sharp reads no BMP. This reads the 24-bit kind. */
function load(bytes) {
  if (`${bytes.subarray(0, 2)}` !== "BM") return sharp(bytes).autoOrient();
  const [start, width, height] = [10, 18, 22].map((at) => bytes.readUInt32LE(at));
  const rowBytes = (width * 3 + 3) & ~3;
  const rows = Array.from({ length: height }, (_, y) =>
    bytes.subarray(start + y * rowBytes).subarray(0, width * 3),
  );
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

/**
 * Both platforms turn an image upright as they load it, and save it with no metadata. In a JPEG,
 * what was transparent is black.
 */
function manipulate(uri) {
  let size;
  const context = held({
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const image = load(readFile(uri));
      if (size) image.resize({ ...size, fit: "fill" });
      const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      async function saveAsync({ format, compress }) {
        const saved = sharp(data, { raw: { width, height, channels } });
        const encoded = format === "png" ? saved.png() : saved.jpeg({ quality: compress * 100 });
        const bytes = await encoded.toBuffer();
        return { uri: writeToCache(bytes, format, "ImageManipulator"), width, height };
      }
      return held({ width, height, saveAsync });
    },
  });
  return context;
}

const BACKGROUND_AVAILABLE = 2;

const taskManager = {
  __expo_module_name__: "ExpoTaskManager",
  EVENT_NAME: "TaskManager.executeTask",
  isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
  notifyTaskFinishedAsync: async (_name, { result }) => phone.finishTask(result),
};

/** The system runs the registered task. Resolves to the task's result. */
export function runBackgroundTask() {
  const [taskName] = phone.tasks.keys();
  // jest-expo gives the library an emitter of its own, with the fake's members.
  const emitter = require("expo-task-manager/build/ExpoTaskManager").default;
  return new Promise((resolve) => {
    phone.finishTask = resolve;
    emitter.emit(taskManager.EVENT_NAME, { executionInfo: { eventId: "1", taskName } });
  });
}

export const nativeModules = {
  ExponentImagePicker: imagePicker,
  ExpoImageManipulator: { manipulate },
  ExpoKeepAwake: {
    activate: async (tag) => void phone.awakeTags.add(tag),
    deactivate: async (tag) => void phone.awakeTags.delete(tag),
  },
  ExpoDocumentPicker: {
    // It copies the chosen file to its cache under a new name, and gives the old name beside it.
    async getDocumentAsync() {
      const [bytes] = phone.picks.splice(0);
      if (!bytes) return { canceled: true, assets: null };
      const uri = writeToCache(bytes, "csv", "DocumentPicker");
      return { canceled: false, assets: [{ uri, name: "roster.csv" }] };
    },
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async getValueWithKeyAsync(key) {
      failIfAsked("keychain");
      return phone.keychain.get(key)?.value ?? null;
    },
    async setValueWithKeyAsync(value, key, options) {
      failIfAsked("keychain");
      phone.keychain.set(key, { value, options });
    },
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  },
  ExpoPrint: {
    async printToFileAsync(options) {
      failIfAsked("print");
      phone.printed.push(options);
      return { uri: writeToCache(`%PDF ${options.html}`, "pdf"), numberOfPages: 1 };
    },
  },
  ExpoSharing: {
    // It resolves alike whether the user shares or closes the sheet.
    async shareAsync(uri, options) {
      failIfAsked("share");
      phone.shared.push({ uri, text: `${readFile(uri)}`, ...options });
    },
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => BACKGROUND_AVAILABLE,
    registerTaskAsync: async (name, options) => void phone.tasks.set(name, options),
    unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
  },
  ExpoTaskManager: taskManager,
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
