import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/**
 * A form checked by a schema from the rules. `save` gets the parsed values. If it throws, the
 * message goes to the field that the error names, or else to `error`; what was typed stays.
 */
export const useSchemaForm = (schema, defaultValues, save) =>
  useResolvedForm(zodResolver(schema), defaultValues, save);

/** The same, for a check that is not a schema. */
export function useResolvedForm(resolver, defaultValues, save) {
  const form = useForm({ resolver, defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const name = error.field in defaultValues ? error.field : "root";
      form.setError(name, { message: error.message }, { shouldFocus: true });
    }
  });
  return { ...form, submit: () => submit(), busy: isSubmitting, isDirty, error: errors.root };
}
