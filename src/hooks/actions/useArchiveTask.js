import { useEffect, useRef, useState } from "react";

import { useKeepAwake } from "@/hooks/lifecycle/useKeepAwake";

/** Tracks a slow archive task's `step`. The screen stays awake meanwhile; leaving it cancels. */
export function useArchiveTask() {
  const [step, setStep] = useState(null);
  const abortControllerRef = useRef(null);

  useKeepAwake(step !== null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /**
   * Resolves to the result of `task({ onStep, signal })`. A cancellation resolves to null at once,
   * since key derivation cannot be interrupted and runs on unobserved.
   */
  async function runTask(task) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const cancellation = new Promise((resolve) =>
      signal.addEventListener("abort", () => resolve(null)),
    );
    try {
      return await Promise.race([cancellation, task({ onStep: setStep, signal })]);
    } finally {
      setStep(null);
    }
  }

  return { step, runTask, cancelTask: () => abortControllerRef.current.abort() };
}
