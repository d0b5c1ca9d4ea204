import { readFile } from "node:fs/promises";
import multipart from "@fastify/multipart";
import { LIMITS } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { errors } from "../errors.js";
import { parse } from "../validation.js";
import { addPhoto, getPhoto } from "../services/photos.js";
import { idParams, pathId, queryOf } from "./inputs.js";
import { file } from "./replies/common.js";
import { uploadOptions } from "./uploads.js";

const form = z.object({
  id: fields.uuid,
  photo: z.instanceof(Buffer, { error: "Attach the photo as a file." }).meta({
    type: "string",
    format: "binary",
  }),
});

/** The form's parts. A file waits on disk, so that any number can arrive at once. */
async function receiveForm(request) {
  try {
    const { files, values } = await request.saveRequestFiles();
    return [
      ...Object.values(values)
        .flat()
        .filter((part) => !part.file),
      ...files,
    ];
  } catch (error) {
    if (error.code === "FST_REQ_FILE_TOO_LARGE") throw errors.photoTooLarge();
    // This server's disk is at fault, and the phone must try again.
    if (error.syscall) throw error;
    throw errors.malformed(`Send a multipart form with an id and one photo: ${error.message}.`);
  }
}

async function readForm(parts) {
  const entries = parts.map(async ({ fieldname, filepath, value }) => [
    fieldname,
    filepath ? await readFile(filepath) : value,
  ]);
  return parse(form, Object.fromEntries(await Promise.all(entries)));
}

/** Decoding a large photo takes hundreds of megabytes, so photos are taken one at a time. */
function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}

export async function photoRoutes(app, { context }) {
  const inTurn = createTurns();
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024, parts: 9 },
  });

  app.post(
    "/defects/:id/photos",
    uploadOptions({
      summary: "Store a JPEG for one of the caller's defects",
      params: idParams,
      consumes: ["multipart/form-data"],
      upload: form,
    }),
    async (request, reply) => {
      const parts = await receiveForm(request);
      reply.code(201);
      return inTurn(async () => {
        const { id, photo } = await readForm(parts);
        return addPhoto(context, request.caller, request.params.id, { id, bytes: photo });
      });
    },
  );

  app.get(
    "/defects/:id/photos/:photoId",
    {
      config: { access: "user" },
      compress: false,
      schema: {
        summary: "One photo, or its thumbnail",
        params: idParams.extend({ photoId: pathId }),
        querystring: queryOf(
          z.object({ size: fields.oneOf(["thumb", "print", "full"], "The size").optional() }),
        ),
        replies: { 200: file("image/jpeg") },
      },
    },
    async ({ caller, params, query }, reply) => {
      const bytes = await getPhoto(context, caller, params.id, params.photoId, query.size);
      reply.type("image/jpeg");
      return bytes;
    },
  );
}
