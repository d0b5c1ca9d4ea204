import { Directory, Paths } from "expo-file-system";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from "expo-secure-store";
import { keyValue, newId, photoFiles, secrets } from "../../src/device/index.js";
import { phone, readFile, relaunch, writeToCache } from "./support/phone.js";

describe("keyValue", () => {
  const long = "x".repeat(2000);

  test("reads back its own rows after a restart, less those removed", async () => {
    await keyValue.write([
      ["a/1", "one"],
      ["a/2", long],
      ["a/3", "three"],
      ["b/1", "other"],
    ]);
    await keyValue.write([
      ["a/3", undefined],
      ["a/1", "again"],
    ]);
    relaunch();
    expect(await keyValue.read("a/")).toEqual([
      ["a/1", "again"],
      ["a/2", long],
    ]);
  });

  test("a row of over 2 MB reads back whole, and can shrink again", async () => {
    const huge = `x${"🚚".repeat(700_000)}`;
    await keyValue.write([["a/1", huge]]);
    relaunch();
    const rows = await keyValue.read("a/");
    expect(rows.map(([key, value]) => [key, value === huge])).toEqual([["a/1", true]]);
    await keyValue.write([["a/1", "short"]]);
    expect(await keyValue.read("a/")).toEqual([["a/1", "short"]]);
  });

  test("a first start reads nothing", async () => {
    expect(await keyValue.read("a/")).toEqual([]);
  });

  test.each([0, 1])("a row that shrinks is not lost when write %i fails", async (after) => {
    await keyValue.write([["a/1", long]]);
    phone.disk.fill({ after });
    await Promise.allSettled([keyValue.write([["a/1", "short"]])]);
    relaunch();
    const [[, value]] = await keyValue.read("a/");
    expect([long, "short"]).toContain(value);
  });

  test.each([0, 1])("a write that is repeated after write %i failed is on disk", async (after) => {
    phone.disk.fill({ after, lasting: 1 });
    await Promise.allSettled([keyValue.write([["a/1", long]])]);
    phone.disk.heal();
    await keyValue.write([["a/1", long]]);
    relaunch();
    expect(await keyValue.read("a/")).toEqual([["a/1", long]]);
  });

  test("D4: a write to a full phone rejects", async () => {
    phone.disk.fill();
    await expect(keyValue.write([["a/1", "one"]])).rejects.toMatchObject([
      { message: "No space left on device" },
    ]);
  });
});

describe("photoFiles", () => {
  test("moves a photo out of the cache, lists it, hands it out and removes it", async () => {
    expect(await photoFiles.list()).toEqual([]);
    const [id, other] = [newId(), newId()];
    await photoFiles.save(id, writeToCache("first", "jpg"));
    await photoFiles.save(other, writeToCache("second", "jpg"));

    const uri = await photoFiles.uri(id);
    expect(uri).toBe(`${Paths.document.uri}photos/${id}.jpg`);
    expect(await photoFiles.list()).toEqual([id, other]);
    expect(await photoFiles.dataUri(id)).toBe("data:image/jpeg;base64,Zmlyc3Q=");
    expect(await photoFiles.formPart(id)).toEqual({ uri, name: `${id}.jpg`, type: "image/jpeg" });

    await photoFiles.remove(id);
    await photoFiles.remove(id);
    expect(await photoFiles.list()).toEqual([other]);
    expect([await photoFiles.uri(id), await photoFiles.formPart(id)]).toEqual([null, null]);
  });

  test("stores a downloaded photo, also a second time", async () => {
    await photoFiles.saveDataUri("fetched", "data:image/jpeg;base64,Zmlyc3Q=");
    await photoFiles.saveDataUri("fetched", "data:image/jpeg;base64,Zmlyc3Q=");
    expect(`${readFile(await photoFiles.uri("fetched"))}`).toBe("first");
  });

  test("D5: a photo still shows after an update moves the documents folder", async () => {
    await photoFiles.save("kept", writeToCache("bytes", "jpg"));
    const moved = new Directory(Paths.cache, "new-container");
    moved.create();
    await new Directory(Paths.document, "photos").move(moved);
    const documents = jest.spyOn(Paths, "document", "get").mockReturnValue(moved);

    const uri = await photoFiles.uri("kept");
    documents.mockRestore();
    expect(uri).toContain("new-container");
    expect(`${readFile(uri)}`).toBe("bytes");
  });
});

test("secrets are kept in the secure store, for this device only, until cleared", async () => {
  expect(await secrets.read()).toBeNull();
  await secrets.write({ accessToken: "a", refreshToken: "r" });
  expect(await secrets.read()).toEqual({ accessToken: "a", refreshToken: "r" });
  const [{ options }] = phone.keychain.values();
  expect(options).toEqual({ keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  await secrets.clear();
  expect(phone.keychain.size).toBe(0);
});
