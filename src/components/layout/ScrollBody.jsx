import { ScrollView, StyleSheet } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";

export const READABLE_WIDTH_STYLE = {
  width: "100%",
  maxWidth: SIZES.readableWidth,
  alignSelf: "center",
};

export function ScrollBody({ contentStyle, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.md } });
