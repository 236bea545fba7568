import { FREE_PLAN_LIMITS } from "@/constants/limits";

/**
 * Returns the kind whose free-plan limit blocks creating a record of `kind`, or null. A limit that
 * is met blocks its own kind; a limit that is exceeded, as after a downgrade, blocks every kind.
 */
export function findBlockingLimit(recordCounts, kind) {
  if (recordCounts[kind] >= FREE_PLAN_LIMITS[kind]) return kind;
  const kinds = Object.keys(FREE_PLAN_LIMITS);
  return kinds.find((other) => recordCounts[other] > FREE_PLAN_LIMITS[other]) ?? null;
}
