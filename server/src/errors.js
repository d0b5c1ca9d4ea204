import { LIMITS } from "@tih/rules";

/** A refusal that the client is told about, as `{code, message, field?}`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.name = "ApiError";
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** A problem that whoever runs `tih` can fix. The command prints its message and no stack. */
export class SetupError extends Error {
  code = "setup";
}

const refusal = (statusCode, code, message) => () => new ApiError(statusCode, code, message);

/** Every error that a client can meet. */
export const errors = {
  malformed: (message, statusCode = 400) => new ApiError(statusCode, "bad_request", message),
  unauthorized: refusal(401, "unauthorized", "Sign in again."),
  accountClosed: () =>
    new ApiError(401, "unauthorized", "This account has been closed.", { accountClosed: true }),
  invalidCredentials: refusal(401, "invalid_credentials", "The e-mail or password is wrong."),
  subscriptionInactive: refusal(
    402,
    "subscription_inactive",
    "Fleet subscription inactive — contact your admin",
  ),
  deactivated: refusal(403, "deactivated", "This account is deactivated. Contact your admin."),
  passwordChangeRequired: refusal(
    403,
    "password_change_required",
    "Replace your temporary password first.",
  ),
  forbidden: (message = "Your account does not have access to this.") =>
    new ApiError(403, "forbidden", message),
  notFound: (noun) => new ApiError(404, "not_found", `There is no such ${noun}.`),
  alreadyStored: (id) => new ApiError(409, "already_stored", "This is already stored.", { id }),
  cursorGone: refusal(410, "cursor_gone", "This cursor cannot be honoured. Take a bootstrap."),
  bodyTooLarge: (bytes) =>
    new ApiError(413, "too_large", `A request can have at most ${bytes / 1024} KB.`),
  photoTooLarge: () =>
    new ApiError(413, "too_large", `A photo can have at most ${LIMITS.photoBytes / 2 ** 20} MB.`, {
      field: "photo",
    }),
  invalid: (field, message) => new ApiError(422, "invalid", message, field ? { field } : {}),
  duplicate: (field, message) => new ApiError(422, "duplicate", message, { field }),
  idConflict: (field = "id") =>
    new ApiError(422, "id_conflict", "This id is already stored with other content.", { field }),
  lastAdmin: (field) =>
    new ApiError(
      422,
      "last_admin",
      "This is the fleet's last active admin with full access. Add another first.",
      {
        field,
      },
    ),
  reportTooLarge: (message) => new ApiError(422, "report_too_large", message),
  tooManyAttempts: (retryAfterSeconds) =>
    new ApiError(
      429,
      "too_many_attempts",
      `Too many wrong passwords. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
      { retryAfterSeconds },
    ),
  internal: refusal(500, "server_error", "The server could not do this. Try again shortly."),
  unavailable: refusal(503, "unavailable", "The server cannot reach its database."),
  appNotBuilt: refusal(503, "app_not_built", "The browser app is not built: run `npm run build`."),
};
