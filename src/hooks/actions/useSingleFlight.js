import { useRef, useState } from "react";

/** Ignores calls to `runAction` while an earlier one is pending, so a double tap acts once. */
export function useSingleFlight() {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(action) {
    if (isPendingRef.current) return;
    const result = action();
    if (typeof result?.then !== "function") return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
