import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { AppButton } from "@/components/button/AppButton";
import { ButtonRow } from "@/components/button/ButtonRow";
import { AppText } from "@/components/text/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useScreenReaderFocus } from "@/hooks/lifecycle/useScreenReaderFocus";
import { resolveDialog, useOverlayStore } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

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
  if (!dialog) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={() => resolveDialog(false)} style={styles.dialog}>
        <DialogContent {...dialog} />
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "90%",
    maxWidth: 400,
    maxHeight: "85%",
    borderRadius: RADII.sheet,
  },
  content: { padding: SPACING.lg + SPACING.xs, gap: SPACING.sm },
  message: { marginBottom: SPACING.md },
});
