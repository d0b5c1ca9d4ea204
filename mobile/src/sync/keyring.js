/**
 * What the secure store holds for each user: `refreshToken`, `uploadToken`, and the `password`
 * check with its `wrongGuesses`. A broken store must not keep records from being sent, so what it
 * cannot take lasts until the app closes.
 */
export function createKeyring(secrets) {
  const unsaved = new Map();
  let turn = Promise.resolve();

  function inTurn(task) {
    const result = turn.then(task);
    turn = Promise.allSettled([result]);
    return result;
  }

  const readNow = async (userId) =>
    unsaved.get(userId) ?? (await secrets.read(userId).catch(console.warn)) ?? {};

  async function writeNow(userId, keys) {
    const isEmpty = Object.values(keys).every((value) => value === undefined);
    try {
      await (isEmpty ? secrets.clear(userId) : secrets.write(keys, userId));
      unsaved.delete(userId);
    } catch (error) {
      console.warn(error);
      unsaved.set(userId, keys);
    }
  }

  /** `change(keys)` gives the keys to keep in their place. Resolves to those that were there. */
  const update = (userId, change) =>
    inTurn(async () => {
      const keys = await readNow(userId);
      await writeNow(userId, change(keys));
      return keys;
    });

  return {
    read: (userId) => inTurn(() => readNow(userId)),
    update,
    add: (userId, fields) => update(userId, (keys) => ({ ...keys, ...fields })),
  };
}
