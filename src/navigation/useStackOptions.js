import { useAppearance } from "@/contexts/AppearanceContext";

/** Screens draw their own headers, which grow with the system's text size. */
export function useStackOptions(animation = "default") {
  const { isMotionReduced } = useAppearance();
  return { headerShown: false, animation: isMotionReduced ? "none" : animation };
}
