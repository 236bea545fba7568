import { StyleSheet, View } from "react-native";

import { CellDrawing } from "@/components/boxMap/CellDrawing";

/** The box's real cells, drawn in a square of `size`. */
export function BoxThumbnail({ box, size, selected }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <CellDrawing
        box={box}
        pitch={size / Math.max(box.rows, box.cols)}
        selected={selected}
        isThumbnail
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
