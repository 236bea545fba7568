import { useWindowDimensions } from "react-native";

const RAIL_MIN_WIDTH = 700;
const THREE_COLUMN_MIN_WIDTH = 1000;
// A phone in landscape is wide enough for columns, but too low.
const COLUMNS_MIN_HEIGHT = 500;

/** The layout follows the window, not the device, so split-screen gets fewer columns. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const hasRail = width >= RAIL_MIN_WIDTH;
  if (!hasRail || height < COLUMNS_MIN_HEIGHT) return { hasRail, maxColumnCount: 1 };
  return { hasRail, maxColumnCount: width >= THREE_COLUMN_MIN_WIDTH ? 3 : 2 };
}
