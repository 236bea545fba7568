import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

const ID_PARAM_NAMES = { Box: "boxId", Aliquot: "aliquotId", Sample: "sampleId" };

function isRouteForRecord(route, name, params) {
  const idParamName = ID_PARAM_NAMES[name];
  return route?.name === name && idParamName && route.params[idParamName] === params[idParamName];
}

/**
 * Stack actions relative to the calling screen. On a tablet that screen need not be the top of its
 * stack, so the plain `push` and `goBack` would act on another column.
 */
export function useScreenNavigation() {
  const navigation = useNavigation();
  const { key } = useRoute();

  const setRoutes = useCallback(
    (getRoutes) =>
      navigation.dispatch((state) => {
        const index = state.routes.findIndex((route) => route.key === key);
        const routes = index < 0 ? state.routes : getRoutes(state.routes, index);
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      }),
    [navigation, key],
  );

  return {
    /** Opens a screen on top of this one, or returns to it if it is the one below. */
    openScreen: useCallback(
      (name, params) =>
        setRoutes((routes, index) =>
          isRouteForRecord(routes[index - 1], name, params)
            ? [...routes.slice(0, index - 1), { ...routes[index - 1], params }]
            : [...routes.slice(0, index + 1), { name, params }],
        ),
      [setRoutes],
    ),
    /** Closes this screen and those on top of it. */
    closeScreen: useCallback(
      () => setRoutes((routes, index) => routes.slice(0, index)),
      [setRoutes],
    ),
    /** Removes only this screen. */
    removeScreen: useCallback(
      () => setRoutes((routes) => routes.filter((route) => route.key !== key)),
      [setRoutes, key],
    ),
  };
}
