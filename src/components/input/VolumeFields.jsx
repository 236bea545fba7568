import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { FieldMessage } from "@/components/input/FieldMessage";
import { FormTextField } from "@/components/input/TextField";
import { VOLUME_UNITS } from "@/constants/inventory";
import { FIELD_OUTLINE_OFFSET, SPACING } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { getText } from "@/utils/locale";

/** The form's `volume` and `volumeUnit` on one line, followed by `children`. */
export function VolumeFields({ form, children }) {
  const hasLargeText = useHasLargeText();
  const volumeUnit = useWatch({ control: form.control, name: "volumeUnit" });
  return (
    <View>
      <View style={styles.row}>
        <FormTextField
          form={form}
          name="volume"
          label={getText("field.volume")}
          keyboardType="decimal-pad"
          hasExternalMessage
          style={hasLargeText ? styles.fullWidth : styles.volume}
        />
        <View role="radiogroup" style={styles.units}>
          {VOLUME_UNITS.map((unit) => (
            <ChoiceChip
              key={unit}
              label={unit}
              isSelected={unit === volumeUnit}
              onPress={() => form.setField("volumeUnit", unit)}
            />
          ))}
        </View>
        {children}
      </View>
      <FieldMessage errorText={form.errors.volume?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  units: { flexDirection: "row", gap: SPACING.xs, marginTop: FIELD_OUTLINE_OFFSET + 3 },
  fullWidth: { width: "100%" },
  volume: { flexGrow: 1, flexBasis: 96, minWidth: 96 },
});
