import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";

import { FONTS } from "@/constants/theme";
import { getText } from "@/utils/locale";

const PRESS_ACTIONS = [{ name: "activate" }];
const PRESS_AND_MOVE_ACTIONS = [...PRESS_ACTIONS, { name: "move", label: getText("move.title") }];

/** One or two lines of text that fit a round cell, whatever the system's text size. */
export function CellCaption({ caption, color, pitch }) {
  const fontSize = pitch * 0.28;
  const style = { color, fontSize, lineHeight: fontSize * 1.1 };
  return (
    <Text allowFontScaling={false} style={[styles.caption, style]}>
      {caption}
    </Text>
  );
}

/**
 * A cell's caption and screen-reader control. Touches go to the map's gestures instead. All props
 * are primitives or stable, so a change to one cell renders only that cell.
 */
export const MapCell = memo(function MapCell({
  row,
  col,
  pitch,
  label,
  caption,
  captionColor,
  isSelected,
  isMovable,
  onAction,
}) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityActions={isMovable ? PRESS_AND_MOVE_ACTIONS : PRESS_ACTIONS}
      onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName, { row, col })}
      // VoiceOver's double tap does not send the "activate" action.
      onAccessibilityTap={() => onAction("activate", { row, col })}
      style={[styles.cell, { left: col * pitch, top: row * pitch, width: pitch, height: pitch }]}
    >
      {caption && <CellCaption caption={caption} color={captionColor} pitch={pitch} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: "absolute", alignItems: "center", justifyContent: "center" },
  caption: { fontFamily: FONTS.semibold, textAlign: "center", userSelect: "none" },
});
