import { addUserSchema, userChangeSchema } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import { pageOfUsers } from "../data/users.js";
import { addUserOnce } from "../services/addUserOnce.js";
import { resetPassword } from "../services/auth.js";
import { changeUser, getUser } from "../services/users.js";
import { flag, idParams as params, listQuery, searchWords } from "./inputs.js";
import { page } from "./replies/common.js";
import { user, userWithPassword } from "./replies/users.js";

export async function userRoutes(app, { context }) {
  const { db } = context;
  const config = { access: "manageUsers" };

  app.get(
    "/users",
    {
      config,
      schema: {
        summary: "The fleet's users, by name",
        querystring: listQuery({
          q: searchWords,
          role: fields.oneOf(["driver", "admin"], "The role"),
          active: flag,
        }),
        replies: { 200: page(user) },
      },
    },
    ({ caller, query }) => pageOfUsers(db, caller.fleetId, query),
  );

  app.post(
    "/users",
    {
      config,
      schema: { summary: "Add a user", body: addUserSchema, replies: { 201: userWithPassword } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return addUserOnce(context, caller, body);
    },
  );

  app.get(
    "/users/:id",
    { config, schema: { summary: "One user", params, replies: { 200: user } } },
    ({ caller, params }) => getUser(db, caller.fleetId, params.id),
  );

  app.patch(
    "/users/:id",
    {
      config,
      schema: {
        summary: "Edit, deactivate or reactivate a user",
        params,
        body: userChangeSchema,
        replies: { 200: user },
      },
    },
    ({ caller, params, body }) => changeUser(context, caller.fleetId, params.id, body),
  );

  app.post(
    "/users/:id/password-reset",
    {
      config,
      schema: {
        summary: "Give a user a temporary password, and end their sessions",
        params,
        replies: { 200: userWithPassword },
      },
    },
    async ({ caller, params }) =>
      resetPassword(context, await getUser(db, caller.fleetId, params.id)),
  );
}
