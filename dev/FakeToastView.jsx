import { useEffect } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";

import { FONTS, RADII, SPACING, TOAST_STYLE } from "@/constants/theme";

/** Draws a fake toast where the native snackbar would be. */
export function FakeToastView({ toast: { store, dismissToast } }) {
  const toast = useStore(store, (state) => state.toast);
  useEffect(() => {
    const duration = toast?.action ? TOAST_STYLE.actionDurationMs : TOAST_STYLE.durationMs;
    const timeoutId = setTimeout(dismissToast, duration);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);
  if (!toast) return null;

  function pressAction() {
    dismissToast();
    toast.action.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <Text style={styles.text}>{toast.text}</Text>
      {toast.action && (
        <Pressable role="button" onPress={pressAction}>
          <Text style={styles.action}>{toast.action.label}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    bottom: TOAST_STYLE.bottomMargin,
    left: SPACING.md,
    right: SPACING.md,
    marginHorizontal: "auto",
    maxWidth: 480,
    flexDirection: "row",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.chip,
    backgroundColor: TOAST_STYLE.background,
    pointerEvents: "box-none",
  },
  text: { flex: 1, color: TOAST_STYLE.text, fontFamily: FONTS.regular, pointerEvents: "none" },
  action: { color: TOAST_STYLE.action, fontFamily: FONTS.semibold },
});
