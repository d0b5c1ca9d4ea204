import {
  addUserSchema,
  backdatingSchema,
  DAY_MS,
  LIMITS,
  toMs,
  userChangeSchema,
} from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { pageOfUsers } from "../data/users.js";
import { addUserOnce } from "../services/addUserOnce.js";
import { readLogs } from "../services/driverDays.js";
import { resetPassword } from "../services/passwordChanges.js";
import { backdateSetting, changeUser, getUser } from "../services/users.js";
import { day, flag, idParams as params, listQuery, searchWords } from "./inputs.js";
import { page } from "./replies/common.js";
import { logs } from "./replies/hours.js";
import { user, userWithPassword } from "./replies/users.js";

const logDays = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "The last day is before the first.",
  })
  .refine(({ from, to }) => toMs(to) - toMs(from) < LIMITS.reportDays * DAY_MS, {
    path: ["to"],
    error: `Ask for at most ${LIMITS.reportDays} days at a time.`,
  });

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
    ({ caller, params, body }) => changeUser(context, caller, params.id, body),
  );

  app.post(
    "/users/:id/backdatings",
    {
      config,
      schema: {
        summary: "Mend a cycle, log mode or home terminal from an earlier day on",
        params,
        body: backdatingSchema,
        replies: { 200: user },
      },
    },
    ({ caller, params, body }) => backdateSetting(context, caller, params.id, body),
  );

  app.get(
    "/users/:id/logs",
    {
      config: { access: "user" },
      schema: {
        summary: "A driver's days, each judged by the settings that applied on it",
        params,
        querystring: logDays,
        replies: { 200: logs },
      },
    },
    ({ caller, params, query }) => readLogs(context, caller, params.id, query),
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
