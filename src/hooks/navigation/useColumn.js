import { useIsFocused, useNavigationState, useRoute } from "@react-navigation/native";
import { useContext } from "react";

import { ColumnContext } from "@/contexts/ColumnContext";

/** True while the screen is on display: the top of a column in the focused tab, or a top form. */
export function useIsScreenVisible() {
  const column = useContext(ColumnContext);
  const route = useRoute();
  const isFocused = useIsFocused();
  if (!column) return isFocused;
  return column.isTabFocused && column.routes[column.routes.length - 1].key === route.key;
}

export function useIsFirstInColumn() {
  const column = useContext(ColumnContext);
  const route = useRoute();
  return column?.routes[0].key === route.key;
}

export function useIsMultiColumn() {
  return useContext(ColumnContext).columnCount > 1;
}

/** Returns the params of the screen that this one has opened in a column beside it, or `{}`. */
export function useSelectedChildParams() {
  const { key } = useRoute();
  const childRoute = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) + 1],
  );
  const { routes } = useContext(ColumnContext);
  const isInSameColumn = routes.some((route) => route.key === childRoute?.key);
  return (!isInSameColumn && childRoute?.params) || {};
}
