import { Linking, Platform } from "react-native";
import sharp from "sharp";
import { makeJpeg } from "../../../server/test/support/jpeg.js";
import { camera } from "../../src/device/index.js";
import { phone, pickerResult, readFile, writeToCache } from "./support/phone.js";

const isAndroid = Platform.OS === "android";

async function compressed(options) {
  const uri = await camera.compress(writeToCache(await makeJpeg(options), "jpg"));
  return sharp(readFile(uri)).metadata();
}

test("a photo held sideways is kept upright, 1600 px long, as a JPEG with no location", async () => {
  const image = await compressed({ width: 4000, height: 3000, orientation: 6, withLocation: true });
  expect(image).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect(image.exif).toBeUndefined();
  expect(phone.heldImages.size).toBe(0);
});

test("a small photo is not enlarged", async () => {
  expect(await compressed({ width: 640, height: 480 })).toMatchObject({ width: 640, height: 480 });
});

test("a file that is not an image gets a message that says so", async () => {
  await expect(camera.compress(writeToCache("text", "jpg"))).rejects.toThrow("could not be read");
});

test("the camera gives the photo taken, or none if the driver backs out", async () => {
  phone.picks = ["taken"];
  expect((await camera.take()).map((uri) => `${readFile(uri)}`)).toEqual(["taken"]);
  expect(phone.pickerOptions).toEqual({ mediaTypes: ["images"], exif: false });
  expect(await camera.take()).toEqual([]);
});

test.each([
  [3, true],
  [1, false],
])("with room for %i, the library offers just so many", async (room, allowsMultipleSelection) => {
  phone.picks = Array(room).fill("chosen");
  expect(await camera.choose(room)).toHaveLength(room);
  expect(phone.pickerOptions).toMatchObject({ selectionLimit: room, allowsMultipleSelection });
});

test("camera denied: it is not allowed, and the settings open", async () => {
  expect(await camera.isAllowed()).toBe(true);
  phone.allows.camera = false;
  expect(await camera.isAllowed()).toBe(false);
  expect(await camera.openSettings()).toBeNull();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [28, true, true],
  [28, false, !isAndroid],
  [29, false, true],
])("camera denied: on version %i with storage %s, allowed is %s", async (version, storage, is) => {
  const system = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  phone.allows.storage = storage;
  expect(await camera.isAllowed()).toBe(is);
  system.mockRestore();
});

test("D2: only Android has a photo to recover, and only once", async () => {
  phone.pendingResult = pickerResult(["taken"]);
  expect(await camera.recoverPending()).toHaveLength(isAndroid ? 1 : 0);
  expect(await camera.recoverPending()).toEqual([]);
});
