import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { RadioMark } from "@/components/input/RadioMark";
import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { joinLabelParts } from "@/utils/displayText";

/**
 * A row with a title and a subtitle between `leading` and `trailing`. `action` is a separate
 * control at the end. With `isChecked` defined the row is a checkbox, or takes the given `role`.
 */
export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = "mutedText",
  label = joinLabelParts(title, subtitle),
  leading,
  trailing,
  action,
  isChecked,
  hasChevron = false,
  hasCheckMark = false,
  isHighlighted = false,
  role = isChecked === undefined ? "button" : "checkbox",
  ...touchableProps
}) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const lineLimit = hasLargeText ? undefined : 2;
  const content = (
    <>
      {leading}
      <View style={[styles.body, hasLargeText && styles.stacked]}>
        <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={lineLimit}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="small" color={subtitleColor} numberOfLines={lineLimit}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {hasCheckMark && <RadioMark isChecked={isChecked} />}
      {hasChevron && <AppIcon name="chevron-right" color="mutedText" />}
    </>
  );
  const mainStyle = [styles.main, !hasLargeText && styles.texts];
  return (
    <View
      style={[
        !hasLargeText && styles.row,
        isHighlighted && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {touchableProps.onPress ? (
        <Touchable
          label={label}
          role={role}
          aria-checked={isChecked}
          aria-selected={isHighlighted || undefined}
          style={mainStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={mainStyle}>
          {content}
        </View>
      )}
      {action && <View style={hasLargeText ? styles.stackedAction : styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: "stretch" },
  action: { paddingRight: SPACING.md },
  stackedAction: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
