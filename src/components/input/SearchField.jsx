import { StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { SheetAwareInput } from "@/components/input/SheetAwareInput";
import { AppIcon } from "@/components/text/AppIcon";
import { MAX_BARCODE_LENGTH } from "@/constants/limits";
import { FONTS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { getText } from "@/utils/locale";

export function SearchField({ label, value, onChangeText }) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <AppIcon name="magnify" color="mutedText" />
      <SheetAwareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        // No searchable value is longer than a barcode.
        maxLength={MAX_BARCODE_LENGTH}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== "" && (
        <IconAction
          icon="close-circle"
          color="mutedText"
          label={getText("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
