import { ApiError, errors } from "../errors.js";

function toApiError(error, { bodyLimit }) {
  if (error instanceof ApiError) return error;
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") return errors.bodyTooLarge(bodyLimit);
  const isClients = error.statusCode >= 400 && error.statusCode < 500;
  return isClients ? errors.malformed(error.message, error.statusCode) : errors.internal();
}

/** Answers `{code, message, field?}`. The log gets no header, body or query: they hold secrets. */
export function replyWithError(error, request, reply) {
  const { statusCode, code, message, details } = toApiError(error, request.routeOptions);
  const entry = {
    route: `${request.method} ${request.routeOptions.url ?? "(unknown)"}`,
    status: statusCode,
    code,
    field: details.field,
    userId: request.caller?.id,
    address: request.ip,
  };
  if (statusCode < 500) request.log.info(entry, "refused");
  else request.log.error({ ...entry, err: error }, "failed");

  if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
  reply
    .code(statusCode)
    .type("application/json")
    .send({ code, message, ...details });
}
