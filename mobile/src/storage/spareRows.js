// After one failed open, Android's AsyncStorage deletes its database and starts an empty one. So a
// row that exists nowhere else has a spare copy in a file, until the server has it.

const LONGEST_NAME = 200;

const nameOf = (key) => key.replace(/[^\w-]/g, "_").slice(-LONGEST_NAME);

/** `files` is the device's folder for them. Rows are the store's `[key, text]` pairs. */
export function createSpareRows(files) {
  let names = new Set();
  const owed = new Map();

  /**
   * Makes the files follow these rows: a text of undefined means that none is needed. The rows
   * themselves are saved by now, so a failure fails nothing, and is tried again with the next.
   */
  async function follow(pairs) {
    for (const [key, text] of pairs) owed.set(key, text);
    for (const [key, text] of owed) {
      const name = nameOf(key);
      try {
        if (text !== undefined) {
          await files.write(name, `${key}\n${text}`);
          names.add(name);
        } else if (names.has(name)) {
          await files.remove(name);
          names.delete(name);
        }
        owed.delete(key);
      } catch (error) {
        console.warn(error);
      }
    }
  }

  /** The spares of rows other than these, which the store still has. */
  async function lostBeside(keys) {
    names = new Set(await files.list());
    if (names.size === 0) return [];
    const present = new Set(keys.map(nameOf));
    const lost = [...names].filter((name) => !present.has(name));
    return (await Promise.all(lost.map(files.read))).map((content) => {
      const [key, text = ""] = content.split("\n");
      return [key, text];
    });
  }

  return { follow, lostBeside, has: (key) => names.has(nameOf(key)) };
}
