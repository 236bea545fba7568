import { useState } from "react";

import { useSheet } from "@/contexts/SheetContext";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { getErrorText } from "@/utils/locale";

/** For a sheet without a form: runs its action and closes it, or keeps the refusal to show. */
export function useSheetAction() {
  const { closeSheet } = useSheet();
  const feedback = useFeedback();
  const [errorText, setErrorText] = useState(null);

  function showRefusal(text) {
    setErrorText(text);
    feedback.signalRefusal(text);
  }

  /** The sheet stays open if `action` resolves to false. */
  async function runAndClose(action) {
    try {
      if ((await action()) !== false) closeSheet();
    } catch (error) {
      showRefusal(getErrorText(error));
    }
  }

  return { errorText, showRefusal, clearError: () => setErrorText(null), runAndClose };
}
