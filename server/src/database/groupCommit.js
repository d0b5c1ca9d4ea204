const MOST_IN_A_BATCH = 64;

/**
 * Lets writes that arrive together share one transaction, and so one sync to disk.
 * `writeAll(items)` gives a result for each item; the function returned takes one item.
 */
export function groupCommit(writeAll) {
  const waiting = [];
  let draining = false;

  async function commit(batch) {
    try {
      const results = await writeAll(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (batch.length === 1) return batch[0].reject(error);
      // One bad item must not fail those that it happened to arrive with.
      await Promise.all(batch.map((entry) => commit([entry])));
    }
  }

  async function drain() {
    while (waiting.length > 0) await commit(waiting.splice(0, MOST_IN_A_BATCH));
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) setImmediate(drain);
      draining = true;
    });
}
