import { StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useScreenReaderFocus } from "@/hooks/lifecycle/useScreenReaderFocus";
import { getText } from "@/utils/locale";

export function SheetHeader({ title, subtitle, leading, onClose }) {
  const titleRef = useScreenReaderFocus();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <AppText ref={titleRef} role="heading" variant="title" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="mutedText" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconAction
        icon="close"
        color="mutedText"
        label={getText("common.close")}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
});
