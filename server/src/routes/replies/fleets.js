import * as z from "zod";
import { text } from "./common.js";

export const fleet = z.object({
  id: text,
  name: text,
  subscriptionStatus: text,
  timezone: text,
  dispatchPhone: text.nullable(),
  handOver: z.boolean(),
});
