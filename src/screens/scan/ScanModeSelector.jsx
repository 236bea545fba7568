import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import { CAMERA_COLORS, RADII, SIZES, SPACING } from "@/constants/theme";
import { getText } from "@/utils/locale";

const MODES = ["lookUp", "checkout", "return"];

export function ScanModeSelector({ mode, onChange }) {
  return (
    <View role="radiogroup" style={styles.selector}>
      {MODES.map((option) => {
        const isSelected = option === mode;
        const label = getText(`scan.${option}.mode`);
        return (
          <Touchable
            key={option}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText variant="bodyStrong" isCentered style={isSelected && styles.selectedText}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: CAMERA_COLORS.scrim,
  },
  option: {
    flexGrow: 1,
    minWidth: "32%",
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
  },
  selectedOption: { backgroundColor: CAMERA_COLORS.foreground },
  selectedText: { color: CAMERA_COLORS.background },
});
