import { RuleError } from "@/errors/RuleError";

export function assertArchivePlan(context) {
  if (context.isPro()) return;
  throw new RuleError("PLAN_REQUIRED", "export and restore need the paid plan", {
    reason: "archive",
  });
}

/** Reports the steps of an export or restore, and ends it with CANCELLED once `signal` aborts. */
export function createArchiveTask({ onStep, signal }) {
  function assertNotCancelled() {
    if (signal?.aborted) throw new RuleError("CANCELLED", "signal was aborted");
  }

  /** Lets the UI paint and handle a tap on Cancel between two pieces of blocking work. */
  async function yieldToEventLoop() {
    await new Promise((resolve) => setTimeout(resolve, 0));
    assertNotCancelled();
  }

  function beginStep(step) {
    assertNotCancelled();
    onStep?.(step);
    return yieldToEventLoop();
  }

  return { beginStep, yieldToEventLoop };
}
