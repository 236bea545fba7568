import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.6;

/** True at the system's largest text sizes, where rows stack and the box map becomes a list. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
