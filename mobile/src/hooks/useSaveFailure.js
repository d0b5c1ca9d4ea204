import { useCore, useLocal } from "../context/CoreContext.js";
import { STORAGE_FAILED } from "../storage/localStore.js";

/** `message` is set for as long as something on screen is not on disk. */
export const useSaveFailure = () => ({
  message: useLocal((state) => (state.saveError ? STORAGE_FAILED : null)),
  retry: useCore().store.save,
});
