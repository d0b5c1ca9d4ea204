/** A record breaks a rule. `field` is a dotted path into it, such as `defects.0.note`. */
export class RuleError extends Error {
  constructor(field, message) {
    super(message);
    this.name = "RuleError";
    this.field = field;
  }
}
