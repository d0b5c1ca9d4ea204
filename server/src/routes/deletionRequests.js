import { declineSchema } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import {
  completeDeletion,
  declineDeletion,
  listDeletionRequests,
  requestDeletion,
  requestDeletionFor,
  withdrawDeletion,
} from "../services/deletionRequests.js";
import { flag, idParams, listQuery, pathId } from "./inputs.js";
import { page } from "./replies/common.js";
import { deletionRequest } from "./replies/deletionRequests.js";

const queued = z.object({ id: fields.uuid, at: fields.timestamp }).partial().nullish();

export async function deletionRequestRoutes(app, { context }) {
  const config = { access: "user", whileUnpaid: true };

  app.post(
    "/deletion-requests",
    {
      config,
      schema: {
        summary: "Ask for the caller's data to be deleted",
        body: queued,
        replies: { 201: deletionRequest },
      },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return requestDeletion(context, caller, body ?? {});
    },
  );

  app.get(
    "/deletion-requests",
    {
      config,
      schema: {
        summary: "The fleet's requests, newest first. A driver gets only their own",
        querystring: listQuery({ all: flag, userId: pathId }),
        replies: { 200: page(deletionRequest) },
      },
    },
    ({ caller, query }) => listDeletionRequests(context, caller, query),
  );

  app.post(
    "/deletion-requests/:id/complete",
    {
      config: { ...config, access: "manageUsers" },
      schema: {
        summary: "Close the account. Its records are erased as their retention ends",
        params: idParams,
        replies: { 200: deletionRequest },
      },
    },
    ({ caller, params }) => completeDeletion(context, caller, params.id),
  );

  app.post(
    "/deletion-requests/:id/withdraw",
    {
      config,
      schema: {
        summary: "Withdraw the caller's own request",
        params: idParams,
        replies: { 200: deletionRequest },
      },
    },
    ({ caller, params }) => withdrawDeletion(context, caller, params.id),
  );

  app.post(
    "/deletion-requests/:id/decline",
    {
      config: { ...config, access: "manageUsers" },
      schema: {
        summary: "Decline a request, with a reason that its user reads",
        params: idParams,
        body: declineSchema,
        replies: { 200: deletionRequest },
      },
    },
    ({ caller, params, body }) => declineDeletion(context, caller, params.id, body.reason),
  );

  app.post(
    "/users/:id/deletion-request",
    {
      config: { ...config, access: "manageUsers" },
      schema: {
        summary: "Start a request for a deactivated user",
        params: idParams,
        replies: { 201: deletionRequest },
      },
    },
    ({ caller, params }, reply) => {
      reply.code(201);
      return requestDeletionFor(context, caller, params.id);
    },
  );
}
