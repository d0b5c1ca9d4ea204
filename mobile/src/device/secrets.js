import * as SecureStore from "expo-secure-store";

// The queue may still be sending after the driver locks the phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keyOf = (slot = "tokens") => `tih.${slot}`;

/** One JSON value in each `slot`, whose name is of letters, digits and dashes. */
export const secrets = {
  read: async (slot) => JSON.parse(await SecureStore.getItemAsync(keyOf(slot), OPTIONS)),
  write: (value, slot) => SecureStore.setItemAsync(keyOf(slot), JSON.stringify(value), OPTIONS),
  clear: (slot) => SecureStore.deleteItemAsync(keyOf(slot), OPTIONS),
};
