import { useAppearance } from "@/contexts/AppearanceContext";

/** From iOS 26 a swipe anywhere goes back, which competes with panning a zoomed box map. */
export const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Screens draw their own headers, which grow with the system's text size. */
export function useStackOptions(animation = "default") {
  const { isMotionReduced } = useAppearance();
  return { headerShown: false, animation: isMotionReduced ? "none" : animation };
}
