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

/** The key-value store over AsyncStorage. It imports nothing, so that plain Node can test it. */
export const asyncStorageRows = (storage, platform) => ({
  async read(prefix) {
    const keys = await storage.getAllKeys();
    const pairs = await storage.multiGet(keys.filter((key) => key.startsWith(prefix)));
    // A removal that was cut short on iOS leaves a key with no value.
    return pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value.trimEnd()]]));
  },

  /** A value of undefined removes its key. Removals go first, to make room in a full store. */
  async write(pairs) {
    const removed = pairs.filter(([, value]) => value === undefined).map(([key]) => key);
    const stored = pairs.filter(([, value]) => value !== undefined);
    if (removed.length > 0) await storage.multiRemove(removed);
    if (stored.length > 0) await storage.multiSet(platform === "ios" ? forIos(stored) : stored);
  },
});
