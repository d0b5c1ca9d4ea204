// On iOS, AsyncStorage keeps a value of up to 1024 characters inside its index file and a longer one
// in a file of its own. Two things follow:
// - When a value shrinks past that line, its file is deleted before the index is written, and a kill
//   or a full disk between the two loses the row. Padding keeps every row in its own file.
// - After a failed write of the index, writing the same long value again reports success and leaves
//   the index unwritten. A short value in each batch forces the index out.
const OWN_FILE_LENGTH = 1025;
const INDEX_TOUCH = ["tih/touch", "1"];

const forIos = (pairs) => [
  ...pairs.map(([key, value]) => [key, value.padEnd(OWN_FILE_LENGTH)]),
  INDEX_TOUCH,
];

// Android writes a value of any size but cannot read one of over 2 MB, which a large fleet's open
// defects can reach. A long value is stored in parts, in the same transaction, and its own key holds
// "#" and their count. Each part is quoted, since a cut may fall inside an emoji.
const PART_LENGTH = 400_000;

const partKeys = (key, length) => Array.from({ length }, (_, index) => `tih/part/${index}/${key}`);

const forAndroid = (pairs) =>
  pairs.flatMap(([key, value]) => {
    if (value.length <= PART_LENGTH) return [[key, value]];
    const parts = partKeys(key, Math.ceil(value.length / PART_LENGTH)).map((partKey, index) => [
      partKey,
      JSON.stringify(value.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)),
    ]);
    return [...parts, [key, `#${parts.length}`]];
  });

async function joinParts(storage, [key, value]) {
  if (!/^#\d+$/.test(value)) return [key, value.trimEnd()];
  const parts = await storage.multiGet(partKeys(key, Number(value.slice(1))));
  return [key, parts.map(([, part]) => JSON.parse(part)).join("")];
}

/** The key-value store over AsyncStorage. It imports nothing, so that plain Node can test it. */
export const asyncStorageRows = (storage, platform) => ({
  async read(prefix) {
    const keys = await storage.getAllKeys();
    const pairs = await storage.multiGet(keys.filter((key) => key.startsWith(prefix)));
    // A removal that was cut short on iOS leaves a key with no value.
    const rows = pairs.filter(([, value]) => value !== null);
    return Promise.all(rows.map((row) => joinParts(storage, row)));
  },

  /** A value of undefined removes its key. Removals go first, to make room in a full store. */
  async write(pairs) {
    const removed = pairs.filter(([, value]) => value === undefined).map(([key]) => key);
    const stored = pairs.filter(([, value]) => value !== undefined);
    if (removed.length > 0) await storage.multiRemove(removed);
    if (stored.length > 0)
      await storage.multiSet((platform === "ios" ? forIos : forAndroid)(stored));
  },
});
