import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { showDialog } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

export function confirmDiscard() {
  return showDialog({
    title: getText("discard.title"),
    message: getText("discard.message"),
    confirmLabel: getText("discard.confirm"),
    cancelLabel: getText("discard.cancel"),
    isDestructive: true,
  });
}

/**
 * Asks before the screen closes while `isDirty`. Returns `leaveScreen(navigate?)`, which closes
 * it without asking, for use after a save.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = navigation.goBack) {
    isLeavingRef.current = true;
    navigate();
  };
}
