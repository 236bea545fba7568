import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { FONTS } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { formatRowLabel } from "@/utils/cell";
import { getText } from "@/utils/locale";

export const AXIS_THICKNESS = 26;
// Below this distance between labels, two digits no longer fit at full size.
const FULL_SIZE_PITCH = 19;

function AxisLabel({ axis, index, geometry, transform, highlightedCell, onPress }) {
  const colors = useColors();
  const { pitch, minScale } = geometry;
  const isRow = axis === "row";
  const text = isRow ? formatRowLabel(index) : String(index + 1);
  const length = Math.max(FULL_SIZE_PITCH, pitch * minScale);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    const offset = (isRow ? y : x) + (index + 0.5) * pitch * scale - length / 2;
    const translation = isRow ? { translateY: offset } : { translateX: offset };
    return { transform: [translation, { scale: Math.min(1, (pitch * scale) / FULL_SIZE_PITCH) }] };
  });
  const colorStyle = useAnimatedStyle(() => ({
    color: highlightedCell.get()?.[axis] === index ? colors.primary : colors.mutedText,
  }));

  const size = isRow
    ? { width: AXIS_THICKNESS, height: length }
    : { width: length, height: AXIS_THICKNESS };
  return (
    <Animated.View style={[styles.label, size, positionStyle]}>
      <Pressable
        role="button"
        aria-label={getText(isRow ? "box.selectRow" : "box.selectColumn", { name: text })}
        aria-hidden={!onPress}
        disabled={!onPress}
        onPress={() => onPress(axis, index)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Animated.Text allowFontScaling={false} style={[styles.text, colorStyle]}>
          {text}
        </Animated.Text>
      </Pressable>
    </Animated.View>
  );
}

/** The row letters (`axis` "row") or column numbers ("col"), which stay in view at any zoom. */
export function MapAxis(props) {
  const { axis, geometry } = props;
  const isRow = axis === "row";
  const frame = isRow
    ? { width: AXIS_THICKNESS, height: geometry.height }
    : { width: geometry.width, height: AXIS_THICKNESS, marginLeft: AXIS_THICKNESS };
  return (
    <View style={[styles.axis, frame]}>
      {Array.from({ length: isRow ? geometry.rows : geometry.cols }, (_, index) => (
        <AxisLabel key={index} index={index} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { overflow: "hidden" },
  label: { position: "absolute" },
  button: { flex: 1, alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.4 },
  text: { fontFamily: FONTS.medium, fontSize: 12 },
});
