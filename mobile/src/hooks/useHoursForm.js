import { useCore } from "../context/CoreContext.js";
import { useResolvedForm } from "./useSchemaForm.js";
import { useTimezone } from "./useSession.js";

/** A form checked by one of the hours checks of the rules. `save` gets the record that it gives. */
export function useHoursForm(check, defaultValues, save) {
  const { clock } = useCore();
  const timezone = useTimezone();
  function resolver(typed) {
    const { record = {}, errors = {} } = check(typed, { timezone, now: clock.now() });
    const byField = Object.entries(errors).map(([name, message]) => [
      name,
      { type: "rule", message },
    ]);
    return { values: record, errors: Object.fromEntries(byField) };
  }
  return useResolvedForm(resolver, defaultValues, save);
}
