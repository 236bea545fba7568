import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { IconAction } from "@/components/button/IconAction";
import { CellDrawing } from "@/components/boxMap/CellDrawing";
import { DraggedCell } from "@/components/boxMap/DraggedCell";
import { MapAxis } from "@/components/boxMap/MapAxis";
import { MapCells } from "@/components/boxMap/MapCells";
import { HighlightBands, HighlightRing } from "@/components/boxMap/MapHighlight";
import { useCellGestures } from "@/components/boxMap/useCellGestures";
import { useMapZoom } from "@/components/boxMap/useMapZoom";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { getText } from "@/utils/locale";

function ZoomControls({ zoom }) {
  return (
    <View style={styles.zoomControls}>
      <AppText variant="small" color="mutedText" style={styles.zoomHint}>
        {getText(zoom.isZoomedIn ? "box.panHint" : "box.zoomHint")}
      </AppText>
      <IconAction
        icon="magnify-minus-outline"
        color="primary"
        label={getText("box.zoomOut")}
        isDisabled={!zoom.isZoomedIn}
        onPress={zoom.zoomOut}
      />
      <IconAction
        icon="magnify-plus-outline"
        color="primary"
        label={getText("box.zoomIn")}
        onPress={zoom.zoomIn}
      />
    </View>
  );
}

/** The map at a known `geometry`. BoxMap documents the other props. */
export function MapGrid({
  box,
  geometry,
  selected = [],
  target = [],
  verified = [],
  pointedCell,
  onPressCell,
  onPressAxis,
  onDrop,
  onMoveAction,
}) {
  const zoom = useMapZoom(geometry, { pointedCell, followedCell: pointedCell ?? target[0] });
  const { transform } = zoom;
  const { tap, drag, dragPoint, highlightedCell, liftedAliquot, findAliquot } = useCellGestures({
    box,
    geometry,
    transform,
    pointedCell,
    onPressCell,
    onDrop,
  });
  const { pitch, width, height } = geometry;
  const marks = { selected, target, verified, lifted: liftedAliquot ? [liftedAliquot] : [] };
  const axisProps = { geometry, transform, highlightedCell, onPress: onPressAxis };

  const contentSize = { width: box.cols * pitch, height: box.rows * pitch };
  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleCellAction(actionName, cell) {
    if (actionName === "move") onMoveAction(findAliquot(cell));
    else onPressCell?.(cell, findAliquot(cell));
  }

  return (
    <>
      <View style={styles.grid}>
        <MapAxis axis="col" {...axisProps} />
        <View style={styles.row}>
          <MapAxis axis="row" {...axisProps} />
          <View>
            <GestureDetector gesture={Gesture.Race(zoom.zoomGesture, drag, tap)}>
              <View
                collapsable={false}
                style={[{ width, height }, geometry.isZoomable && styles.clipped]}
              >
                <Animated.View style={[styles.content, contentSize, contentStyle]}>
                  <HighlightBands geometry={geometry} highlightedCell={highlightedCell} />
                  <View aria-hidden>
                    <CellDrawing box={box} pitch={pitch} {...marks} />
                  </View>
                  <MapCells
                    box={box}
                    pitch={pitch}
                    marks={marks}
                    isMovable={Boolean(onMoveAction)}
                    onAction={handleCellAction}
                  />
                  <HighlightRing geometry={geometry} highlightedCell={highlightedCell} />
                </Animated.View>
              </View>
            </GestureDetector>
            {liftedAliquot && <DraggedCell aliquot={liftedAliquot} dragPoint={dragPoint} />}
          </View>
        </View>
      </View>
      {geometry.isZoomable && <ZoomControls zoom={zoom} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: "center" },
  row: { flexDirection: "row" },
  clipped: { overflow: "hidden" },
  content: { position: "absolute", transformOrigin: "left top" },
  zoomControls: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.sm },
  zoomHint: { flex: 1 },
});
