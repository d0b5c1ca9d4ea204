import * as z from "zod";
import { countPoints } from "../inspection/signature.js";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";

const coordinate = z.number().min(-10_000).max(10_000);
const side = z.number().min(1).max(10_000);

/** What a finger drew, in at most `most` points. `name` begins a sentence. */
const drawing = (name, most, whenMissing) =>
  z
    .object(
      {
        width: side,
        height: side,
        strokes: z.array(z.array(z.array(coordinate).length(2)).min(1)),
      },
      whenMissing,
    )
    .refine(({ strokes }) => countPoints(strokes) <= most, {
      error: `${name} can have at most ${most} points.`,
    });

export const signature = drawing(
  "A signature",
  LIMITS.signaturePoints,
  "A signature is required.",
).refine(({ strokes }) => strokes.some((stroke) => stroke.length > 1), {
  error: "A dot or an empty pad is not a signature.",
});

export const photoMarks = z.record(field.uuid, drawing("A photo's marks", LIMITS.markPoints));
