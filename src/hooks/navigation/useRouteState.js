import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";

/**
 * `useState` that is also kept in the route's param `paramName`. A screen remounts when a rotation
 * moves it to another column, and its route does not.
 */
export function useRouteState(paramName, initialValue) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [value, setValue] = useState(params?.[paramName] ?? initialValue);

  function updateValue(newValue) {
    setValue(newValue);
    navigation.setParams({ [paramName]: newValue });
  }

  return [value, updateValue];
}
