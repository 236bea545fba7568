import { ScrollView, StyleSheet } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { IconTile } from "@/components/card/IconTile";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/AdaptersContext";
import { getText } from "@/utils/locale";

/** Why there is no camera image. `state` is "undetermined", "denied" or "unavailable". */
export function CameraNotice({ state, hasIcon, onRequestPermission, onRetry }) {
  const { device } = useAdapters();
  const action = {
    undetermined: { label: getText("camera.undetermined.action"), onPress: onRequestPermission },
    denied: { label: getText("camera.denied.action"), onPress: device.openSettings },
    unavailable: { label: getText("common.retry"), onPress: onRetry },
  }[state];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasIcon && (
        <IconTile
          icon={state === "undetermined" ? "barcode-scan" : "camera-off-outline"}
          size={64}
        />
      )}
      <AppText role="heading" variant="title" isCentered>
        {getText(`camera.${state}.title`)}
      </AppText>
      <AppText variant="small" color="mutedText" isCentered style={styles.message}>
        {getText(`camera.${state}.message`)}
      </AppText>
      <AppButton isCompact {...action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  message: { maxWidth: 340, marginBottom: SPACING.xs },
});
