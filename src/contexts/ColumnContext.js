import { createContext } from "react";

/**
 * Describes the workspace column that a screen is in:
 * `{ routes, columnCount, isTabFocused }`. It is null for a screen outside the tabs.
 */
export const ColumnContext = createContext(null);
