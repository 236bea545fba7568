import { StyleSheet } from "react-native";

import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";

/** A field's error, or else its hint. */
export function FieldMessage({ errorText, hintText }) {
  if (!errorText && !hintText) return null;
  return (
    <AppText variant="small" color={errorText ? "danger" : "mutedText"} style={styles.message}>
      {errorText ?? hintText}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { paddingTop: SPACING.xs } });
