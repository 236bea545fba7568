import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useColors } from "@/contexts/AppearanceContext";

/** Lights up the row and column of `highlightedCell`. Rendered under the cells. */
export function HighlightBands({ geometry, highlightedCell }) {
  const colors = useColors();
  const { pitch } = geometry;
  const band = { backgroundColor: colors.primaryContainer, borderRadius: pitch / 2 };
  const rowStyle = useAnimatedStyle(() => ({
    opacity: highlightedCell.get() ? 1 : 0,
    transform: [{ translateY: (highlightedCell.get()?.row ?? 0) * pitch }],
  }));
  const columnStyle = useAnimatedStyle(() => ({
    opacity: highlightedCell.get() ? 1 : 0,
    transform: [{ translateX: (highlightedCell.get()?.col ?? 0) * pitch }],
  }));
  return (
    <>
      <Animated.View style={[styles.overlay, band, { width: "100%", height: pitch }, rowStyle]} />
      <Animated.View
        style={[styles.overlay, band, { width: pitch, height: "100%" }, columnStyle]}
      />
    </>
  );
}

const RING_OUTSET = 2;

/** Rings `highlightedCell`. Rendered over the cells. */
export function HighlightRing({ geometry, highlightedCell }) {
  const colors = useColors();
  const { pitch } = geometry;
  const size = pitch + 2 * RING_OUTSET;
  const positionStyle = useAnimatedStyle(() => {
    const cell = highlightedCell.get();
    return {
      opacity: cell ? 1 : 0,
      transform: [
        { translateX: (cell?.col ?? 0) * pitch - RING_OUTSET },
        { translateY: (cell?.row ?? 0) * pitch - RING_OUTSET },
      ],
    };
  });
  const ring = { width: size, height: size, borderRadius: size / 2, borderColor: colors.text };
  return <Animated.View style={[styles.overlay, styles.ring, ring, positionStyle]} />;
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
  ring: { borderWidth: 2.5 },
});
