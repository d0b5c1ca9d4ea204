import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { addressBar } from "../device/index.js";
import { useSession } from "../hooks/useSession.js";
import { addressOf, stackAt } from "./addresses.js";

/** Keeps the address bar and the screen alike while someone is signed in. Gives the stack's listeners. */
export function useAddressBar() {
  const navigation = useNavigation();
  const { user } = useSession();

  const open = useEffectEvent((address) => {
    const state = stackAt(user, address);
    if (state) navigation.navigate("Screens", { state });
    else addressBar.show("");
  });
  useEffect(() => {
    const stop = addressBar.watch(open);
    return () => {
      stop();
      // The next user starts at their own home.
      addressBar.show("");
    };
  }, []);

  return {
    state: ({ data: { state } }) => addressBar.show(addressOf(user, state.routes[state.index])),
  };
}
