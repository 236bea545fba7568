import { useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar } from "@/components/layout/ActionBar";
import { ModalHeader } from "@/components/layout/ModalHeader";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { READABLE_WIDTH_STYLE } from "@/components/layout/ScrollBody";
import { SPACING } from "@/constants/theme";

/** A full-screen form. `buttons` ride above the keyboard, and the focused field above them. */
export function FormScreenFrame({ title, subtitle, buttons, errorText, children }) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <ScreenFrame>
      <ModalHeader title={title} subtitle={subtitle} />
      <KeyboardAwareScrollView
        bottomOffset={barHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {buttons && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ActionBar
            errorText={errorText}
            onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
          >
            {buttons}
          </ActionBar>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_WIDTH_STYLE, flexGrow: 1, padding: SPACING.md, gap: SPACING.md },
});
