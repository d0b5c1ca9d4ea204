import { loginSchema, passwordChangeSchema } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { limitPasswordAttempts } from "../http/passwordAttempts.js";
import { refresh, signIn, signOut } from "../services/auth.js";
import { changePassword } from "../services/passwordChanges.js";
import { session } from "./replies/auth.js";
import { nothing } from "./replies/common.js";
import { user } from "./replies/users.js";

// A device gives the ids that it has known this e-mail by, to learn if a restore has lost them.
const loginBody = loginSchema.extend({ knownAs: z.array(fields.uuid).max(20).optional() });

const tokenBody = z.object({ refreshToken: z.string("The refresh token is required.") });

export async function authRoutes(app, { context, signInLimit }) {
  const limited = await limitPasswordAttempts(app, context, signInLimit);
  const config = { access: "public" };

  app.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: loginBody, replies: { 200: session } } },
    (request) => limited(request, () => signIn(context, request.body)),
  );

  app.post(
    "/auth/refresh",
    {
      config,
      schema: { summary: "Get a new access token", body: tokenBody, replies: { 200: session } },
    },
    ({ body }) => refresh(context, body.refreshToken),
  );

  app.post(
    "/auth/logout",
    { config, schema: { summary: "End a session", body: tokenBody, replies: { 204: nothing } } },
    async ({ body }, reply) => {
      await signOut(context, body.refreshToken);
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/password",
    {
      config: { access: "user", whileUnpaid: true, withTemporaryPassword: true },
      schema: {
        summary: "Change the caller's password, and end their other sessions",
        body: passwordChangeSchema,
        replies: { 200: z.object({ user }) },
      },
    },
    async (request) => ({
      user: await limited(request, () => changePassword(context, request.caller, request.body)),
    }),
  );
}
