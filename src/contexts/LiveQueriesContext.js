import { createContext } from "react";

/** False inside a screen that is out of view. Its queries keep their data and refetch on return. */
export const LiveQueriesContext = createContext(true);
