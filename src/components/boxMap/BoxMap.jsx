import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AXIS_THICKNESS } from "@/components/boxMap/MapAxis";
import { MapGrid } from "@/components/boxMap/MapGrid";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { SPACING } from "@/constants/theme";
import { buildMapGeometry } from "@/utils/mapGeometry";

const MAX_WINDOW_HEIGHT_RATIO = 0.6;

/**
 * The interactive map of `box`, as wide as its parent. Every other prop is optional:
 * - `selected`, `verified`: aliquots of the box to ring or to tick
 * - `target`: cells that an action is about to fill
 * - `pointedCell`: a cell to point at
 * - `onPressCell(cell, aliquot)`, `onPressAxis("row" | "col", index)`
 * - `onDrop(aliquot, cell)`: enables dragging; `onMoveAction(aliquot)` is its screen-reader form
 */
export function BoxMap(props) {
  const { id, rows, cols } = props.box;
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => buildMapGeometry({ rows, cols }, width - AXIS_THICKNESS, maxHeight),
    [rows, cols, width, maxHeight],
  );

  function handleLayout({ nativeEvent }) {
    // A screen that is hidden under another may report no width; its zoom must survive that.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <SurfaceCard style={styles.card}>
      <View testID="boxMap" onLayout={handleLayout}>
        {width > 0 ? (
          <MapGrid
            key={`${id} ${rows} ${cols} ${geometry.width} ${geometry.height}`}
            geometry={geometry}
            {...props}
          />
        ) : (
          <View style={{ aspectRatio: Math.max(1, cols / rows) }} />
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: SPACING.xs,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
