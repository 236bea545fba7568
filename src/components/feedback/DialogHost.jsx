import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { AppButton } from "@/components/button/AppButton";
import { ButtonRow } from "@/components/button/ButtonRow";
import { AppText } from "@/components/text/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useScreenReaderFocus } from "@/hooks/lifecycle/useScreenReaderFocus";
import { resolveDialog, useOverlayStore } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

const MAX_WIDTH = 400;
const WINDOW_WIDTH_RATIO = 0.9;
const MAX_WINDOW_HEIGHT_RATIO = 0.85;

function DialogContent({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const titleRef = useScreenReaderFocus();
  const dismissLabel = confirmLabel ? getText("common.cancel") : getText("common.ok");
  return (
    <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
      <AppText ref={titleRef} role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow>
        <AppButton
          variant="tonal"
          label={cancelLabel ?? dismissLabel}
          onPress={() => resolveDialog(false)}
        />
        {confirmLabel && (
          <AppButton
            variant={isDestructive ? "danger" : "filled"}
            label={confirmLabel}
            onPress={() => resolveDialog(true)}
          />
        )}
      </ButtonRow>
    </ScrollView>
  );
}

/** Renders the dialog that `showDialog` has requested. */
export function DialogHost() {
  const dialog = useOverlayStore((state) => state.dialog);
  const { width, height } = useWindowDimensions();
  if (!dialog) return null;
  // On iOS, Paper applies `width` to an outer view and `maxWidth` and `maxHeight` to an inner one,
  // where a percentage would refer to the dialog itself.
  const size = {
    width: Math.min(MAX_WIDTH, width * WINDOW_WIDTH_RATIO),
    maxHeight: height * MAX_WINDOW_HEIGHT_RATIO,
  };
  return (
    <Portal>
      <Dialog visible onDismiss={() => resolveDialog(false)} style={[styles.dialog, size]}>
        <DialogContent {...dialog} />
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", borderRadius: RADII.sheet },
  content: { padding: SPACING.lg + SPACING.xs, gap: SPACING.sm },
  message: { marginBottom: SPACING.md },
});
