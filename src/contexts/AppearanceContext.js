import { createContext, useContext } from "react";

/** Holds `{ colors, isDark, isMotionReduced }`. */
export const AppearanceContext = createContext(null);

export function useAppearance() {
  return useContext(AppearanceContext);
}

export function useColors() {
  return useAppearance().colors;
}
