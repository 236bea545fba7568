import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Platform, TextInput } from "react-native";

import { useAppearance } from "@/contexts/AppearanceContext";
import { useSheet } from "@/contexts/SheetContext";

// iOS makes the selection's highlight translucent by itself. Android paints the color as given.
const SELECTION_ALPHA_HEX = Platform.OS === "android" ? "66" : "";

/** The bare text input. Inside a sheet it is the kind that lifts the sheet above the keyboard. */
export function SheetAwareInput(props) {
  const { colors, isDark } = useAppearance();
  const Input = useSheet() ? BottomSheetTextInput : TextInput;
  return (
    <Input
      // Sample names and codes are not dictionary words.
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={isDark ? "dark" : "light"}
      placeholderTextColor={colors.mutedText}
      selectionColor={colors.primary + SELECTION_ALPHA_HEX}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      {...props}
    />
  );
}
