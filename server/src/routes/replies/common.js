import * as z from "zod";

// The shapes of the replies, for the OpenAPI document. The tests hold real replies against them.

export const text = z.string();

export const time = z.string().meta({ format: "date-time" });

export const date = z.string().meta({ format: "date" });

export const count = z.int().min(0);

export const list = z.array;

/** A signature, or the marks on a photo. */
export const drawing = z.object({
  width: z.number(),
  height: z.number(),
  strokes: list(list(list(z.number()))),
});

export const page = (item) => z.object({ items: list(item), next: text.nullable() });

export const nothing = { type: "null", description: "Done" };

export const file = (type) => ({
  description: "The image",
  content: { [type]: { schema: { type: "string", format: "binary" } } },
});

export const errorReply = z.object({
  code: text,
  message: text,
  field: text.optional(),
  id: text.optional(),
  retryAfterSeconds: count.optional(),
  accountClosed: z.literal(true).optional(),
});

/** On a record that came from a wrong clock, or after its author was deactivated. */
export const arrival = z
  .object({ clockAheadMin: z.int(), afterDeactivation: z.boolean() })
  .optional();

export const stored = z.looseObject({ id: text });
