/**
 * A refusal or failure with a known cause. `message` is for programmers; the UI builds the user's
 * text from `code` and `params`. `params.field` names the form field that caused it, if any.
 */
export class RuleError extends Error {
  constructor(code, message, params = {}) {
    super(message);
    this.name = "RuleError";
    this.code = code;
    this.params = params;
  }
}

export function assertFound(record, kind, id) {
  if (!record) {
    throw new RuleError("NOT_FOUND", `${kind} ${id} does not exist`, { kind });
  }
  return record;
}
