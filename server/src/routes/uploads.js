import { fields } from "@tih/rules";
import { errors } from "../errors.js";
import { parse } from "../http/validation.js";
import { contentHash } from "../services/hashes.js";
import { checkNotResent, checkOwnRecord } from "../services/records.js";
import { stored } from "./replies.js";

/** A signed record is taken from any user, whatever the state of the subscription. */
export const uploadOptions = (schema) => ({
  config: { access: "user", whileUnpaid: true },
  compress: false,
  schema: { ...schema, replies: { 201: stored } },
});

/**
 * The route for one kind of record, which is stored once however often it is sent.
 * `add(context, caller, record, contentHash)` returns the reply, or nothing if the id is taken.
 */
export function uploadRoute(app, context, { url, summary, schema, table, add }) {
  app.post(url, uploadOptions({ summary, upload: schema }), async ({ caller, body }, reply) => {
    const hash = contentHash(body);
    try {
      const record = parse(schema, body);
      checkOwnRecord(caller, record);
      const receipt = await add(context, caller, record, hash);
      if (!receipt) throw errors.idConflict();
      reply.code(201);
      return receipt;
    } catch (error) {
      // Looking for an earlier copy only now spares each new record a query.
      const { data: id } = fields.uuid.safeParse(body?.id);
      if (id) await checkNotResent(context.db, caller, { table, id, contentHash: hash });
      throw error;
    }
  });
}
