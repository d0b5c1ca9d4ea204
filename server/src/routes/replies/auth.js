import * as z from "zod";
import { text } from "./common.js";
import { fleet } from "./fleets.js";
import { user } from "./users.js";

export const session = z.object({ accessToken: text, refreshToken: text, user, fleet });
