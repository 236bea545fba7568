import { useMemo } from "react";
import { AccessibilityInfo } from "react-native";

import { useAdapters } from "@/contexts/AdaptersContext";
import { openSheet, showDialog } from "@/hooks/store/overlayStore";
import { getErrorText, getText } from "@/utils/locale";

function createFeedback({ haptics, toast }) {
  function signalSuccess(announcement) {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function signalRefusal(announcement) {
    haptics.playRefusal();
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function reportError(error) {
    if (error.code === "PLAN_REQUIRED") {
      openSheet("upgrade", { reason: error.params.reason });
      return;
    }
    haptics.playRefusal();
    showDialog({ title: getText("common.nothingChanged"), message: getErrorText(error) });
  }

  return {
    signalSuccess,
    signalRefusal,
    reportError,
    /** `action` is an optional `{ label, onPress }`. */
    reportSuccess(text, action) {
      signalSuccess(text);
      toast.show({ text, action });
    },
    reportRefusal(text) {
      signalRefusal(text);
      toast.show({ text });
    },
  };
}

/** `signal…` is felt and announced; `report…` is shown as well. */
export function useFeedback() {
  const adapters = useAdapters();
  return useMemo(() => createFeedback(adapters), [adapters]);
}
