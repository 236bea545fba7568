import { useEffect, useLayoutEffect, useRef, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { getBarcodeKey } from "@/utils/barcode";
import { getErrorText } from "@/utils/locale";
import { createRepeatFilter, isUnderReticle } from "@/utils/scanFilter";

const RESULT_DISPLAY_MS = 4000;

/**
 * Passes each code to `onScan` once and in order, even one that arrives during a save. A code that
 * is still in view when `mode` changes is passed again.
 */
export function useScanQueue(onScan, { isActive, mode }) {
  const { clock } = useAdapters();
  const feedback = useFeedback();
  const [repeatFilter] = useState(createRepeatFilter);
  const [lastResult, setLastResult] = useState(null);
  const queueTailRef = useRef(Promise.resolve());
  const onScanRef = useRef(onScan);
  useLayoutEffect(() => {
    onScanRef.current = onScan;
  });

  useEffect(() => {
    if (!isActive) return undefined;
    repeatFilter.resumeTimeouts(clock.getNow().getTime());
    return () => repeatFilter.pauseTimeouts(clock.getNow().getTime());
  }, [isActive, repeatFilter, clock]);

  useEffect(() => repeatFilter.clearSightings(), [mode, repeatFilter]);

  useEffect(() => {
    if (!lastResult) return undefined;
    const timeoutId = setTimeout(() => setLastResult(null), RESULT_DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, [lastResult]);

  async function processCode(text) {
    const result = await onScanRef
      .current(text)
      .catch((error) => ({ isAccepted: false, text: getErrorText(error) }));
    if (!result) return;
    setLastResult(result);
    if (result.isAccepted) feedback.signalSuccess(result.text);
    else feedback.signalRefusal(result.text);
  }

  function enqueueCode(text) {
    if (getBarcodeKey(text) === null) return;
    queueTailRef.current = queueTailRef.current.then(() => processCode(text));
  }

  function handleCameraCode({ text, bounds }, viewSize) {
    const key = getBarcodeKey(text);
    const time = clock.getNow().getTime();
    if (!isUnderReticle(bounds, viewSize)) repeatFilter.extendSighting(key, time);
    else if (repeatFilter.recordSighting(key, time)) enqueueCode(text);
  }

  return { lastResult, enqueueCode, handleCameraCode };
}
