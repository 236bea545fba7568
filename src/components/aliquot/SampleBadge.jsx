import { StyleSheet, Text, View } from "react-native";

import { AppIcon } from "@/components/text/AppIcon";
import { FONTS } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { formatCellLabel } from "@/utils/cell";
import { getInitials } from "@/utils/text";

function RoundBadge({ backgroundColor, size, children }) {
  const frame = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  return <View style={[styles.badge, frame]}>{children}</View>;
}

function ColoredBadge({ text, fontFamily, colorIndex, size }) {
  const colors = useColors();
  return (
    <RoundBadge backgroundColor={colors.samples[colorIndex]} size={size}>
      <Text
        allowFontScaling={false}
        style={{ color: colors.onSample, fontFamily, fontSize: Math.round(size * 0.36) }}
      >
        {text}
      </Text>
    </RoundBadge>
  );
}

/** A sample's initials on its color, as its map cells show them. */
export function SampleBadge({ name, colorIndex, size = 36 }) {
  const text = getInitials(name);
  return <ColoredBadge text={text} fontFamily={FONTS.bold} colorIndex={colorIndex} size={size} />;
}

/** An aliquot's cell label on its sample's color, or an icon if it is consumed. */
export function CellBadge({ aliquot, size = 44 }) {
  const colors = useColors();
  if (aliquot.boxId === null) {
    return (
      <RoundBadge backgroundColor={colors.neutralContainer} size={size}>
        <AppIcon name="test-tube-empty" color="neutral" size={size / 2} />
      </RoundBadge>
    );
  }
  return (
    <ColoredBadge
      text={formatCellLabel(aliquot)}
      fontFamily={FONTS.monoBold}
      colorIndex={aliquot.colorIndex}
      size={size}
    />
  );
}

const styles = StyleSheet.create({ badge: { alignItems: "center", justifyContent: "center" } });
