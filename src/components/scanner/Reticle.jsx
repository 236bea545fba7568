import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { CAMERA_COLORS } from "@/constants/theme";

const MAX_SIZE = 200;
const CORNER_RADIUS = 22;

/** Dims the camera image around a centered square with corner brackets. */
export function Reticle({ viewSize: { width, height }, color }) {
  const size = Math.min(MAX_SIZE, 0.46 * Math.min(width, height));
  const left = (width - size) / 2;
  const top = (height - size) / 2;
  const radius = Math.min(CORNER_RADIUS, size / 6);
  const armLength = size / 8;
  const edgeLength = size - 2 * radius;
  const buildCorner = (x, y) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;

  const windowPath = `M${left} ${top + radius}${buildCorner(1, -1)}h${edgeLength}
    ${buildCorner(1, 1)}v${edgeLength}${buildCorner(-1, 1)}h${-edgeLength}${buildCorner(-1, -1)}z`;
  const bracketsPath = `
    M${left} ${top + radius + armLength}v${-armLength}${buildCorner(1, -1)}h${armLength}
    M${left + size - radius - armLength} ${top}h${armLength}${buildCorner(1, 1)}v${armLength}
    M${left + size} ${top + size - radius - armLength}v${armLength}${buildCorner(-1, 1)}h${-armLength}
    M${left + radius + armLength} ${top + size}h${-armLength}${buildCorner(-1, -1)}v${-armLength}`;

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0h${width}v${height}H0z${windowPath}`}
          fill={CAMERA_COLORS.mask}
          fillRule="evenodd"
        />
        <Path d={bracketsPath} fill="none" stroke={color} strokeWidth={4} strokeLinecap="round" />
        <Circle cx={width / 2} cy={height / 2} r={3} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: "absolute", pointerEvents: "none" } });
