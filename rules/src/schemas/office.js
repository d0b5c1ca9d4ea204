import * as z from "zod";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";

export const declineSchema = z.object({
  reason: field.requiredText(LIMITS.noteChars, "The reason"),
});
