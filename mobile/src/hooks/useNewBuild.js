import { useEffect } from "react";
import { useCore } from "../context/CoreContext.js";
import { followNewBuilds } from "../device/index.js";

/** Moves a browser tab to the server's new build, once the user is back at their first screen. */
export function useNewBuild(navigation) {
  const { store } = useCore();
  useEffect(
    () =>
      followNewBuilds({
        isAtRest: () => !navigation.canGoBack(),
        save: () => store.save().then(() => !store.getState().saveError),
      }),
    [navigation, store],
  );
}
