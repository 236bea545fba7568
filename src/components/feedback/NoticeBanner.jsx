import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

/** A tinted message with an optional `action` of `{ label, onPress }`. Empty without `text`. */
export function NoticeBanner({ text, tone = "danger", icon = "alert-circle-outline", action }) {
  const colors = useColors();
  if (!text) return null;
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <View style={styles.message}>
        <AppIcon name={icon} color={tone} size={20} />
        <AppText color={tone} style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="bodyStrong" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
  message: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm + 2,
  },
  text: { flex: 1 },
  action: { minHeight: SIZES.touchTarget, maxWidth: "100%", justifyContent: "center" },
});
