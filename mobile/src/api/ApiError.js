/**
 * kind: "unreachable" (no reply from our server), "retry" (it is busy or broken), "account" (the
 * user must sign in or change their password) or "refused" (the request itself is at fault).
 */
export class ApiError extends Error {
  constructor(kind, message, details) {
    super(message);
    this.name = "ApiError";
    this.kind = kind;
    Object.assign(this, details);
  }
}
