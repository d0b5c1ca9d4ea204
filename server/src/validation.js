import { errors } from "./errors.js";

/** Parses with a zod schema, as fastify wants it: `{value}`, or `{error}` that names the field. */
export function validate(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return { value: data };
  const [{ path, message }] = error.issues;
  return { error: errors.invalid(path.join("."), message) };
}

export function parse(schema, input) {
  const { value, error } = validate(schema, input);
  if (error) throw error;
  return value;
}
