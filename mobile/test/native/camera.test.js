import { setTimeout as sleep } from "node:timers/promises";
import { Linking, Platform } from "react-native";
import sharp from "sharp";
import { makeJpeg } from "../../../server/test/support/jpeg.js";
import { camera } from "../../src/device/index.js";
import { phone, readFile, relaunch, writeToCache } from "./support/phone.js";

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
  expect(phone.heldImages.size).toBe(0);
});

test("a transparent PNG gets white behind it", async () => {
  const block = (background) => ({ create: { width: 33, height: 16, channels: 4, background } });
  const red = { input: block("red"), gravity: "northwest" };
  const clear = { create: { ...block("#0000").create, width: 65, height: 32 } };
  phone.picks = [await sharp(clear).composite([red]).png().toBuffer()];
  const [picked] = await camera.choose(1);
  const kept = sharp(readFile(await camera.compress(picked)));
  const pixels = await kept.raw().toBuffer();
  const colourAt = (x, y) =>
    [...pixels.subarray((y * 65 + x) * 3).subarray(0, 3)].map((it) => it > 240);
  expect(await kept.metadata()).toMatchObject({ format: "jpeg", width: 65, height: 32 });
  expect(colourAt(4, 4)).toEqual([true, false, false]);
  expect([...colourAt(60, 4), ...colourAt(4, 28)]).toEqual(Array(6).fill(true));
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
  phone.allows.camera = false;
  await expect(camera.take()).rejects.toMatchObject({ code: "camera_denied" });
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
  const outcome = await camera.take().catch((error) => error.code);
  expect(outcome).toEqual(is ? [] : "camera_denied");
  system.mockRestore();
});

test("the picker opens only once the draft is saved", async () => {
  for (const open of [camera.take, (saved) => camera.choose(1, saved)]) {
    phone.pickerOptions = null;
    let finishSaving;
    const picking = open(new Promise((resolve) => (finishSaving = resolve)));
    await sleep(5);
    expect(phone.pickerOptions).toBeNull();
    finishSaving();
    expect(await picking).toEqual([]);
  }
});

test("a picker that fails says why", async () => {
  phone.failures.picker = "Failed to resolve activity to handle the intent";
  await expect(camera.take()).rejects.toThrow("Failed to resolve activity");
  await expect(camera.choose(1)).rejects.toThrow("Failed to resolve activity");
});

describe("D2", () => {
  async function leaveFor(open, picks) {
    Object.assign(phone, { picks, staysInPicker: true });
    open();
    await sleep(5);
  }
  const leftovers = async () => (await camera.leftovers()).map((uri) => `${readFile(uri)}`);

  test("Android's photo outlives the app's process; iOS's camera dies with the app", async () => {
    await leaveFor(camera.take, ["taken"]);
    relaunch();
    expect(await leftovers()).toEqual(isAndroid ? ["taken"] : []);
    await camera.emptyCache();
    expect(await leftovers()).toEqual([]);
  });

  test("a camera that was left without a photo gives none", async () => {
    await leaveFor(camera.take, []);
    relaunch();
    expect(await leftovers()).toEqual([]);
  });

  test.each([
    ["camera", camera.take],
    ["library", () => camera.choose(5)],
  ])("when Android ends only the screen, the %s's photo comes back once", async (_name, open) => {
    await leaveFor(open, ["picked"]);
    expect(await leftovers()).toEqual(isAndroid ? ["picked"] : []);
  });
});
