import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import { useForm } from "react-hook-form";

/**
 * A form checked by a schema from the rules. `save` gets the parsed values, and then only those
 * that were changed, so that an edit does not undo someone else's. If it throws, the message
 * goes to the field that the error names, or else to `error`; what was typed stays.
 */
export const useSchemaForm = (schema, defaultValues, save) =>
  useResolvedForm(zodResolver(schema), defaultValues, save);

/** The same, for a check that is not a schema. */
export function useResolvedForm(resolver, defaultValues, save) {
  const form = useForm({ resolver, defaultValues });
  const { subscribe, trigger } = form;
  const { errors, isSubmitting, isSubmitted, isDirty, dirtyFields } = form.formState;

  // One field's error is often mended in another, as with a range of dates.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === "change" && trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);

  async function saveOrExplain(values) {
    const changes = Object.entries(values).filter(([name]) => dirtyFields[name]);
    try {
      await save(values, Object.fromEntries(changes));
    } catch (error) {
      const name = error.field in defaultValues ? error.field : "root";
      form.setError(name, { message: error.message }, { shouldFocus: true });
    }
  }

  // Enter can be pressed again while the first save is under way.
  const saving = useRef(null);
  function submit() {
    saving.current ??= form
      .handleSubmit(saveOrExplain)()
      .finally(() => (saving.current = null));
    return saving.current;
  }
  return { ...form, submit, busy: isSubmitting, isDirty, error: errors.root };
}
