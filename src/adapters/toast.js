import { Snackbar } from "react-native-snackbar";

import { TOAST_STYLE } from "@/constants/theme";

export function createToastAdapter() {
  return {
    /** `action` is an optional `{ label, onPress }`. */
    show({ text, action }) {
      Snackbar.show({
        text,
        numberOfLines: 4,
        duration: action ? TOAST_STYLE.actionDurationMs : TOAST_STYLE.durationMs,
        marginBottom: TOAST_STYLE.bottomMargin,
        backgroundColor: TOAST_STYLE.background,
        textColor: TOAST_STYLE.text,
        action: action && {
          text: action.label,
          textColor: TOAST_STYLE.action,
          onPress: action.onPress,
        },
      });
    },
  };
}
