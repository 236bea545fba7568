import { useState } from "react";

import { useFeedback } from "@/hooks/actions/useFeedback";
import { getErrorText } from "@/utils/locale";

/** Holds the `errorText` of an action without a form. Setting it also signals the refusal. */
export function useInlineError() {
  const feedback = useFeedback();
  const [errorText, setErrorText] = useState(null);

  function showRefusal(text) {
    setErrorText(text);
    feedback.signalRefusal(text);
  }

  return {
    errorText,
    showRefusal,
    showError: (error) => showRefusal(getErrorText(error)),
    clearError: () => setErrorText(null),
  };
}
