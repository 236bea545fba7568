import { useImperativeHandle } from "react";
import { ScrollView, TextInput } from "react-native";

// The library's own mock never calls `onClose`, so a closed sheet would stay mounted.
export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
