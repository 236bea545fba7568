import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { getText } from "@/utils/locale";

const PLACEHOLDER_DELAY_MS = 150;
const DEFAULT_PLACEHOLDER_HEIGHTS = [64, 64, 64, 64];

/** Blocks in the shape of the content. They appear late, so a quick load shows no flash. */
export function LoadingPlaceholder({ heights = DEFAULT_PLACEHOLDER_HEIGHTS }) {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  const backgroundColor = isVisible ? colors.neutralContainer : "transparent";
  return (
    <View role="progressbar" aria-label={getText("common.loading")} style={styles.placeholder}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </View>
  );
}

/** Renders `children(data)`, or the loading or error state of `query`. */
export function QueryView({ query, placeholderHeights, children }) {
  if (query.isError) {
    return (
      <ScrollBody>
        <EmptyListView
          icon="database-alert-outline"
          tone="danger"
          title={getText("readError.title")}
          message={getText("readError.message")}
        >
          <AppButton label={getText("common.retry")} onPress={query.refetch} />
        </EmptyListView>
      </ScrollBody>
    );
  }
  return query.data ? children(query.data) : <LoadingPlaceholder heights={placeholderHeights} />;
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: SPACING.md, gap: SPACING.md },
  block: { borderRadius: RADII.card },
});
