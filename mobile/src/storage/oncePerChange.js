import { fleetOf, ownerOf } from "./tables.js";

/**
 * A `view(...tables, session)` that is worked out once for all the screens that ask, and again only
 * when a table or the user has changed. They share the result, so none of them may change it.
 */
export function oncePerChange(view) {
  let last = { keys: [] };
  return (...inputs) => {
    const session = inputs[inputs.length - 1];
    const keys = [...inputs.slice(0, -1), ownerOf(session), fleetOf(session)];
    if (keys.some((key, index) => key !== last.keys[index])) {
      last = { keys, result: view(...inputs) };
    }
    return last.result;
  };
}
