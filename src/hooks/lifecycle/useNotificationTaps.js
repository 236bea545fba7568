import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";

/** A tapped reminder opens its aliquot, or the Due list if it covers several. */
export function useNotificationTaps() {
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ aliquotId }) => {
        const routes = [
          { name: "Due" },
          ...(aliquotId ? [{ name: "Aliquot", params: { aliquotId } }] : []),
        ];
        navigation.navigate(
          "Tabs",
          { screen: "DueTab", params: { state: { routes } } },
          { pop: true },
        );
      }),
    [navigation, notifications],
  );
}
