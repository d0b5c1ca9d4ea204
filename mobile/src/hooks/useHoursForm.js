import { set } from "react-hook-form";
import { useCore } from "../context/CoreContext.js";
import { useHoursInput } from "./useHours.js";
import { useResolvedForm } from "./useSchemaForm.js";

/**
 * A form checked by one of the hours checks of the rules, which is given the driver's records and
 * the time. `save` gets the record that it gives.
 */
export function useHoursForm(check, defaultValues, save) {
  const { clock } = useCore();
  const input = useHoursInput();
  const outcomeOf = (typed) => check(typed, { ...input, now: clock.now() });
  function resolver(typed) {
    const { record = {}, errors: messages = {} } = outcomeOf(typed);
    const errors = {};
    for (const [name, message] of Object.entries(messages)) {
      set(errors, name, { type: "rule", message });
    }
    return { values: record, errors };
  }
  return { ...useResolvedForm(resolver, defaultValues, save), outcomeOf };
}
