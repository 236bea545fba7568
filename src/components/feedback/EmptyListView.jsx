import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/card/IconTile";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";

/** A picture or an icon, a sentence, and the next actions as `children`. */
export function EmptyListView({ illustration, icon, tone, title, message, children }) {
  return (
    <View style={styles.view}>
      {illustration ?? <IconTile icon={icon} tone={tone} size={80} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2 * SPACING.xl,
  },
  texts: { gap: SPACING.sm, width: "100%", maxWidth: 340 },
  actions: { gap: SPACING.sm, width: "100%", maxWidth: 280 },
});
