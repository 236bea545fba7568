import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

/** One row's slice of a card, so that a virtualized list can draw a card row by row. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: "hidden" },
  // An overlay, so that a row keeps its height when another is inserted above it.
  divider: { position: "absolute", top: 0, left: 0, right: 0, height: 1 },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
