import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";

/** The top of a detail card. At large text sizes the title takes the full width, without `badge`. */
export function RecordHeading({ badge, title, subtitle, barcode }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.heading}>
      {!hasLargeText && badge}
      <View style={styles.titles}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="small" color="mutedText">
          {subtitle}
        </AppText>
        {barcode && (
          <AppText variant="code" color="mutedText" selectable>
            {barcode}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});
