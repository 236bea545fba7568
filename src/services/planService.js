import { RuleError } from "@/errors/RuleError";
import { countLimitedRecords } from "@/repositories/inventoryRepository";
import { findBlockingLimit } from "@/utils/plan";

export function getRecordCounts(context) {
  return context.database.runQuery(countLimitedRecords);
}

export async function assertCanCreate(executor, context, kind) {
  if (context.isPro()) return;
  const limitKind = findBlockingLimit(await countLimitedRecords(executor), kind);
  if (limitKind) {
    throw new RuleError("PLAN_REQUIRED", `the free ${limitKind} limit blocks a new ${kind}`, {
      reason: limitKind,
    });
  }
}

/** Lets a screen refuse before it opens a form. Each create function checks again. */
export function checkCanCreate(context, { kind }) {
  return context.database.runQuery((executor) => assertCanCreate(executor, context, kind));
}
