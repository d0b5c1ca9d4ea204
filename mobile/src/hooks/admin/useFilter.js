import { useNavigation, useRoute } from "@react-navigation/native";

/**
 * State that is kept in the screen's params, and so in its address. An address can be typed, so a
 * value that `isValid` refuses counts as `initial`.
 */
export function useFilter(name, initial, isValid) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];
  const set = (next) => navigation.setParams({ [name]: next });
  return [value !== undefined && isValid(value) ? value : initial, set];
}

/** One of the keys of `tabs`, the first by default. */
export function useTab(tabs, name = "tab") {
  const keys = Object.keys(tabs);
  return useFilter(name, keys[0], (value) => keys.includes(value));
}

export const useDateFilter = (name, initial) =>
  useFilter(name, initial, (value) => /^(\d{4}-\d\d-\d\d)?$/.test(value));
