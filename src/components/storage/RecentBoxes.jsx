import { ScrollView, StyleSheet } from "react-native";

import { BoxThumbnail } from "@/components/boxMap/BoxThumbnail";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { AppText } from "@/components/text/AppText";
import { SectionLabel } from "@/components/text/SectionLabel";
import { SPACING } from "@/constants/theme";
import { useRecentBoxes } from "@/hooks/queries/boxQueries";
import { getText } from "@/utils/locale";
import { formatBoxPath } from "@/utils/path";

export function RecentBoxes({ onPressBox }) {
  const boxes = useRecentBoxes().data ?? [];
  if (boxes.length === 0) return null;
  return (
    <>
      <SectionLabel text={getText("box.recent")} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {boxes.map((box) => (
          <SurfaceCard
            key={box.id}
            label={getText("box.recentLabel", { path: formatBoxPath(box) })}
            onPress={() => onPressBox(box)}
            style={styles.card}
          >
            <BoxThumbnail box={box} size={76} />
            <AppText variant="smallStrong" numberOfLines={2} isCentered style={styles.name}>
              {box.name}
            </AppText>
          </SurfaceCard>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.md },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  card: { minWidth: 116, maxWidth: 180, alignItems: "center", gap: SPACING.sm },
  name: { maxWidth: "100%" },
});
