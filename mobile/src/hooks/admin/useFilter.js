import { useNavigation, useRoute } from "@react-navigation/native";
import { formatDate } from "@tih/rules";

/**
 * State that is kept in the screen's params, and so in its address. An address can be typed, so a
 * value that `isValid` refuses counts as `initial`.
 */
function useFilter(name, initial, isValid) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];
  const set = (next) => navigation.setParams({ [name]: next });
  return [value !== undefined && isValid(value) ? value : initial, set];
}

/** One of the keys of `tabs`, the first by default. */
export function useTab(tabs, initial) {
  const keys = Object.keys(tabs);
  return useFilter("tab", initial ?? keys[0], (value) => keys.includes(value));
}

/**
 * `{date, field}`: the date to ask for, and the props of its field. While the field is empty, or
 * holds a year such as 0002 that is still being typed, the date is `initial`.
 */
export function useDateFilter(name, initial) {
  const [value, onChange] = useFilter(name, initial, (it) => /^(\d{4}-\d\d-\d\d)?$/.test(it));
  const isWhole = value >= "1971";
  return {
    date: isWhole ? value : initial,
    field: { mode: "date", value, onChange, hint: !isWhole && `Using ${formatDate(initial)}.` },
  };
}
