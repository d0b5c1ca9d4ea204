// AsyncStorage 2.2 as its two native halves behave, over a disk from disk.js.

const INLINE_LENGTH = 1024;
const IN_FILE = Symbol("in a file of its own");

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

function readRow(value = null) {
  if (value === null) return null;
  const bytes = Buffer.from(value);
  if (bytes.length > CURSOR_WINDOW_BYTES) throw new Error("Row too big to fit into CursorWindow");
  return bytes.toString();
}

/** SQLite: each call is one transaction. */
const android = ({ rows }, app) => ({
  getAllKeys: () => app.read(() => [...rows.keys()]),
  multiGet: (keys) => app.read(() => keys.map((key) => [key, readRow(rows.get(key))])),
  multiSet: (pairs) => app.write(() => pairs.forEach(([key, value]) => rows.set(key, value))),
  multiRemove: (keys) => app.write(() => keys.forEach((key) => rows.delete(key))),
});

/**
 * An index that is held in memory and written last, and a file for each long value. A call goes on
 * past an error, and nothing is rolled back.
 */
function ios(disk, app) {
  const { rowFiles } = disk;
  const index = new Map(disk.rows);
  const deleteFile = (key) =>
    index.get(key) === IN_FILE && app.write(() => rowFiles.delete(key), { needsRoom: false });

  /** `changeOne` resolves to whether it changed the index. */
  async function changeEach(entries, changeOne) {
    const errors = [];
    const noted = (attempt) => attempt.catch((error) => void errors.push(error));
    let indexChanged = false;
    for (const entry of entries) if (await noted(changeOne(entry))) indexChanged = true;
    if (indexChanged) await noted(app.write(() => (disk.rows = new Map(index))));
    if (errors.length > 0) throw errors[0];
  }

  const valueOf = (key) => (index.get(key) === IN_FILE ? rowFiles : index).get(key) ?? null;

  return {
    getAllKeys: () => app.read(() => [...index.keys()]),
    multiGet: (keys) => app.read(() => keys.map((key) => [key, valueOf(key)])),
    multiSet: (pairs) =>
      changeEach(pairs, async ([key, value]) => {
        if (value.length <= INLINE_LENGTH) {
          await deleteFile(key);
          return index.set(key, value);
        }
        await app.write(() => rowFiles.set(key, value));
        return index.get(key) !== IN_FILE && index.set(key, IN_FILE);
      }),
    multiRemove: (keys) =>
      changeEach(keys, async (key) => {
        await deleteFile(key);
        return index.delete(key);
      }),
  };
}

export const fakeAsyncStorage = (platform, disk, app) => ({ android, ios })[platform](disk, app);
