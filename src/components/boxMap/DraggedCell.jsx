import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { CellCaption } from "@/components/boxMap/MapCell";
import { formatCellCaption } from "@/components/boxMap/MapCells";
import { SHADOWS } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

const SIZE = 48;
const FINGER_CLEARANCE = 24;

/** The lifted aliquot, which follows `dragPoint` above the finger. */
export function DraggedCell({ aliquot, dragPoint }) {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragPoint.get().x - SIZE / 2 },
      { translateY: dragPoint.get().y - SIZE - FINGER_CLEARANCE },
    ],
  }));
  const backgroundColor = colors.samples[aliquot.colorIndex];
  return (
    <Animated.View style={[styles.cell, { backgroundColor }, positionStyle]}>
      <CellCaption caption={formatCellCaption(aliquot)} color={colors.onSample} pitch={SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    boxShadow: SHADOWS.floating,
    pointerEvents: "none",
  },
});
