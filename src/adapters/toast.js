import { Keyboard, Platform } from "react-native";
import { Snackbar } from "react-native-snackbar";

import { TOAST_STYLE } from "@/constants/theme";

/** iOS measures the margin from the window's edge, so an open keyboard would cover the toast. */
function getBottomMargin() {
  const keyboardHeight = Platform.OS === "ios" ? (Keyboard.metrics()?.height ?? 0) : 0;
  return Math.round(TOAST_STYLE.bottomMargin + keyboardHeight);
}

export function createToastAdapter() {
  return {
    /** `action` is an optional `{ label, onPress }`. */
    show({ text, action }) {
      Snackbar.show({
        text,
        numberOfLines: 4,
        duration: action ? TOAST_STYLE.actionDurationMs : TOAST_STYLE.durationMs,
        marginBottom: getBottomMargin(),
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
