import { createCore } from "./core.js";
import {
  backgroundWork,
  camera,
  keyValue,
  newId,
  passwordCost,
  photoFiles,
  secrets,
} from "./device/index.js";

/** What each start of the app does, with or without a screen. Returns the props of `App`. */
export function launch() {
  const core = createCore({ camera, keyValue, newId, passwordCost, photoFiles, secrets });
  const opening = core.open();
  backgroundWork.define(async () => {
    await opening;
    await core.queue.flush();
    await core.store.save();
  });
  return { core, opening };
}
