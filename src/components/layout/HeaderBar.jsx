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
  const hasLargeText = useHasLargeText();
  const trailingActions = actions.filter(Boolean);
  // Equal sides keep the title centered; large text needs the space more.
  const sideWidth = hasLargeText ? 0 : SIZES.touchTarget * Math.max(1, trailingActions.length);
  const frame = {
    paddingTop: insets.top,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };
  return (
    <View style={[styles.header, frame]}>
      <View style={[styles.leading, { width: Math.max(sideWidth, SIZES.touchTarget) }]}>
        {leadingAction && <IconAction {...leadingAction} />}
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={hasLargeText ? 2 : 1} isCentered>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="mutedText" numberOfLines={1} isCentered>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>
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
  leading: { flexDirection: "row" },
  titles: { flex: 1, minHeight: 56, justifyContent: "center", paddingVertical: SPACING.xs },
  trailing: { flexDirection: "row", minWidth: SIZES.touchTarget },
});
