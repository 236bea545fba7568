import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { StyleSheet, Text, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppIcon } from "@/components/text/AppIcon";
import { FONTS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useSelectionStore } from "@/hooks/store/selectionStore";
import { getText } from "@/utils/locale";

const MAX_BADGE_COUNT = 99;

// Five labels cannot grow on a narrow phone. Like the system's tab bar, these keep their size and
// offer the large content viewer on a long press.
function TabButton({ options: { title, iconName, tabBarBadge }, isFocused, style, onPress }) {
  const colors = useColors();
  const color = isFocused ? "primary" : "mutedText";
  const label = tabBarBadge
    ? `${title}, ${getText("count.overdue", { count: tabBarBadge })}`
    : title;
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isFocused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View>
        <AppIcon name={iconName} color={color} size={26} />
        {tabBarBadge > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <Text allowFontScaling={false} style={[styles.text, { color: colors.surface }]}>
              {tabBarBadge > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : tabBarBadge}
            </Text>
          </View>
        )}
      </View>
      <Text allowFontScaling={false} style={[styles.text, { color: colors[color] }]}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The bottom bar, or the side rail. The bar gives way to a screen's own action bar. */
export function TabBar({ state, descriptors, navigation, insets, isRail }) {
  const colors = useColors();
  const isSelecting = useSelectionStore((selection) => selection.routeKey !== null);
  const screenName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  const frame = { backgroundColor: colors.surface, borderColor: colors.divider };
  if (!isRail && (isSelecting || screenName === "Aliquot")) {
    return <View style={[frame, { height: insets.bottom }]} />;
  }

  function pressTab(route) {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const layout = isRail
    ? [styles.rail, { paddingTop: insets.top + SPACING.sm }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="tablist" style={[frame, layout]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
          style={isRail ? styles.railButton : styles.barButton}
          onPress={() => pressTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  rail: { width: 76, borderRightWidth: 1 },
  button: { alignItems: "center", justifyContent: "center", gap: 2 },
  barButton: { flex: 1, height: 56 },
  railButton: { flex: 1, maxHeight: 68 },
  text: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  badge: {
    position: "absolute",
    top: -SPACING.xs,
    left: SPACING.lg,
    minWidth: 18,
    height: 18,
    borderRadius: 9,
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
  },
});
