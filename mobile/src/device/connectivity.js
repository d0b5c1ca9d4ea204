import NetInfo from "@react-native-community/netinfo";

/** Calls back with true or false whenever the connection changes. Returns the way to stop. */
export function watchConnection(listener) {
  // NetInfo is only a trigger, and its own reachability check would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
