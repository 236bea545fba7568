import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";

/** Chips under an optional label. They wrap, or with `isScrollable` stay on one line. */
export function ChipGroup({ label, isScrollable = false, children }) {
  return (
    <View style={styles.group}>
      {label && (
        <AppText variant="smallStrong" color="mutedText">
          {label}
        </AppText>
      )}
      {isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.wrappingRow}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  scroller: { marginHorizontal: -SPACING.md },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
