import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { TextInput } from "react-native";

import { useAppearance } from "@/contexts/AppearanceContext";
import { useSheet } from "@/contexts/SheetContext";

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
      selectionColor={colors.primary}
      {...props}
    />
  );
}
