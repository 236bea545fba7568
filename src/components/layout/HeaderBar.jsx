import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconAction } from "@/components/button/IconAction";
import { AppText } from "@/components/text/AppText";
import { SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";

/** `leadingAction` and each of `actions` is `{ icon, label, onPress }`; falsy entries are skipped. */
export function HeaderBar({ title, subtitle, leadingAction, actions = [] }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const lineLimit = useHasLargeText() ? 3 : 1;
  const trailingActions = actions.filter(Boolean);
  // This balances the trailing actions to center the title, and shrinks when the title needs room.
  const spacerWidth = SIZES.touchTarget * Math.max(0, trailingActions.length - 1);
  const frame = {
    paddingTop: insets.top,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };
  return (
    <View style={[styles.header, frame]}>
      <View style={styles.side}>{leadingAction && <IconAction {...leadingAction} />}</View>
      <View style={[styles.spacer, { width: spacerWidth }]} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={lineLimit} isCentered>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="mutedText" numberOfLines={lineLimit} isCentered>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>
        {trailingActions.map((action) => (
          <IconAction key={action.icon} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
  },
  spacer: { flexShrink: 1000 },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  side: { flexDirection: "row", minWidth: SIZES.touchTarget },
});
