import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useColors } from "@/contexts/AppearanceContext";

/** A decorative icon. `color` is a color token or a literal color. */
export function AppIcon({ name, color = "text", size = 24 }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
  );
}
