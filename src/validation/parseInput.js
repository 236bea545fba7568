import { RuleError } from "@/errors/RuleError";

/** Returns `input` as `schema` normalizes it, or throws a RuleError for its first invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const { code = "INVALID_INPUT", ...params } = issue.params ?? {};
  const field = issue.path.join(".");
  throw new RuleError(code, `field "${field}" is invalid: ${code}`, { ...params, field });
}
