import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButtonRow } from "@/components/button/ButtonRow";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { READABLE_WIDTH_STYLE } from "@/components/layout/ScrollBody";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { ColumnContext } from "@/contexts/ColumnContext";

/** A screen's main buttons at its bottom edge, under `errorText` if a save was refused. */
export function ActionBar({ errorText, children, ...viewProps }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Inside the tabs, the tab navigator already keeps the content clear of the home indicator.
  const bottomInset = useContext(ColumnContext) ? 0 : insets.bottom;
  const frame = {
    paddingBottom: bottomInset,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };
  return (
    <View style={[styles.bar, frame]} {...viewProps}>
      <View style={styles.content}>
        <NoticeBanner text={errorText} />
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { ...READABLE_WIDTH_STYLE, padding: SPACING.md, gap: SPACING.sm },
});
