import { ScrollView, StyleSheet } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { getText } from "@/utils/locale";

/** The hint under the camera, or the choices for an `unknownCode` of `{ barcode, nearMatch }`. */
export function LookUpPanel({ unknownCode, onOpen, onCreate }) {
  if (!unknownCode) {
    return (
      <ScrollView contentContainerStyle={styles.hint}>
        <ListRow
          leading={<IconTile icon="barcode-scan" />}
          title={getText("scan.lookUp.title")}
          subtitle={getText("scan.lookUp.hint")}
        />
      </ScrollView>
    );
  }
  const { barcode, nearMatch } = unknownCode;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title">
        {getText("scan.notInInventory")}
      </AppText>
      <AppText variant="code" color="mutedText" numberOfLines={3}>
        {barcode}
      </AppText>
      {nearMatch && (
        <AppButton
          variant="tonal"
          isCompact
          label={getText("scan.nearMatch", { barcode: nearMatch.barcode, name: nearMatch.name })}
          onPress={() => onOpen(nearMatch)}
        />
      )}
      <AppButton icon="plus" label={getText("scan.create")} onPress={onCreate} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.xs, paddingTop: SPACING.sm },
  content: { padding: SPACING.lg, gap: SPACING.sm },
});
