import {
  completeDeletion,
  listDeletionRequests,
  requestDeletion,
} from "../services/deletionRequests.js";
import { idParams, listQuery } from "./inputs.js";
import { page } from "./replies/common.js";
import { deletionRequest } from "./replies/deletionRequests.js";

export async function deletionRequestRoutes(app, { context }) {
  const config = { access: "user", whileUnpaid: true };

  app.post(
    "/deletion-requests",
    {
      config,
      schema: {
        summary: "Ask for the caller's data to be deleted",
        replies: { 201: deletionRequest },
      },
    },
    ({ caller }, reply) => {
      reply.code(201);
      return requestDeletion(context, caller);
    },
  );

  app.get(
    "/deletion-requests",
    {
      config,
      schema: {
        summary: "The fleet's requests, newest first. A driver gets only their own",
        querystring: listQuery(),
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
}
