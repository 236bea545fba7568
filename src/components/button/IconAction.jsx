import { StyleSheet } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppIcon } from "@/components/text/AppIcon";
import { SIZES } from "@/constants/theme";

export function IconAction({ icon, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
