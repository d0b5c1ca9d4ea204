import AsyncStorage from "@react-native-async-storage/async-storage";

export const keyValue = {
  async read(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
  },

  /** A value of undefined removes its key. Removals go last: a kill between the two loses nothing. */
  async write(pairs) {
    const stored = pairs.filter(([, value]) => value !== undefined);
    const removed = pairs.filter(([, value]) => value === undefined).map(([key]) => key);
    if (stored.length > 0) await AsyncStorage.multiSet(stored);
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
  },
};
