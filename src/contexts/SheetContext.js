import { createContext, useContext } from "react";

/** Inside a sheet, holds `{ isClosing, isTopmost, closeSheet, removeSheet }`; null elsewhere. */
export const SheetContext = createContext(null);

export function useSheet() {
  return useContext(SheetContext);
}
