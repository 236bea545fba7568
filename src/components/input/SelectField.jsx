import { StyleSheet } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { OutlinedFrame } from "@/components/input/OutlinedFrame";
import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";

/** A field whose value is chosen elsewhere. `children` are further controls at its end. */
export function SelectField({ label, valueText, placeholder, icon, errorText, onPress, children }) {
  const text = valueText ?? placeholder;
  return (
    <OutlinedFrame label={label} errorText={errorText}>
      <Touchable label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
        <AppText color={valueText ? "text" : "mutedText"} style={styles.text}>
          {text}
        </AppText>
        <AppIcon name={icon} color="primary" />
      </Touchable>
      {children}
    </OutlinedFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1, fontSize: 16 },
});
