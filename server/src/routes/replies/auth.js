import * as z from "zod";
import { list, text } from "./common.js";
import { fleet } from "./fleets.js";
import { user } from "./users.js";

export const session = z.object({
  accessToken: text,
  refreshToken: text,
  uploadToken: text,
  user,
  fleet,
  originId: text,
  unknownIds: list(text).optional(),
});
