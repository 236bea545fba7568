import { createContext, useContext } from "react";

/** The device capabilities that the entry point hands to `App`. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return useContext(AdaptersContext);
}
