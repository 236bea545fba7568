import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { SheetAwareInput } from "@/components/input/SheetAwareInput";
import { FONTS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { getText } from "@/utils/locale";

/**
 * Submits on Enter and keeps the focus, which it takes back when it becomes `isActive` again after a
 * sheet or another screen. The input is uncontrolled, because a keyboard-style scanner types faster
 * than a controlled input renders.
 */
export function ManualCodeEntry({ isActive, autoFocus, onSubmit }) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef(null);
  const textRef = useRef("");
  const shouldRefocusRef = useRef(false);

  useEffect(() => {
    if (isActive && shouldRefocusRef.current) inputRef.current.focus();
    if (!isActive) inputRef.current.blur();
  }, [isActive]);

  function submitText() {
    shouldRefocusRef.current = true;
    onSubmit(textRef.current);
    textRef.current = "";
    inputRef.current.clear();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <SheetAwareInput
        ref={inputRef}
        aria-label={getText("scanner.typeCode")}
        placeholder={getText(hasLargeText ? "field.barcode" : "scanner.typeCode")}
        autoFocus={autoFocus}
        autoCapitalize="none"
        spellCheck={false}
        returnKeyType="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => {
          textRef.current = text;
        }}
        onSubmitEditing={submitText}
        style={[styles.input, { color: colors.text }]}
      />
      <IconAction
        icon="keyboard-return"
        color="primary"
        label={getText("scanner.submitCode")}
        onPress={submitText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.button, fontFamily: FONTS.mono, fontSize: 16 },
});
