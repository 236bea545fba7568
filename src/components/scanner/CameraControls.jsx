import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppIcon } from "@/components/text/AppIcon";
import { CAMERA_COLORS, SIZES, SPACING } from "@/constants/theme";
import { getText } from "@/utils/locale";

const CONTROLS = [
  { name: "isTorchOn", icon: "flashlight", labelKey: "scanner.torch" },
  { name: "isZoomed", icon: "magnify-plus-outline", labelKey: "scanner.zoom" },
  { name: "isTyping", icon: "keyboard-outline", labelKey: "scanner.manualEntry" },
];

/** `switches` holds a boolean under each control's name. `isVertical` suits a low scanner. */
export function CameraControls({ switches, isVertical, onChange }) {
  return (
    <View style={isVertical ? styles.column : styles.row}>
      {CONTROLS.map(({ name, icon, labelKey }) => {
        const isOn = switches[name];
        return (
          <Touchable
            key={name}
            role="switch"
            label={getText(labelKey)}
            aria-checked={isOn}
            onPress={() => onChange({ ...switches, [name]: !isOn })}
            style={[styles.control, isOn && styles.activeControl]}
          >
            <AppIcon
              name={icon}
              color={isOn ? CAMERA_COLORS.background : CAMERA_COLORS.foreground}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: SPACING.lg },
  column: { position: "absolute", right: SPACING.md, bottom: SPACING.sm, gap: SPACING.xs },
  control: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: SIZES.button / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: CAMERA_COLORS.scrim,
    boxShadow: "0 0 0 1px rgba(255, 255, 255, 0.25)",
  },
  activeControl: { backgroundColor: CAMERA_COLORS.foreground },
});
