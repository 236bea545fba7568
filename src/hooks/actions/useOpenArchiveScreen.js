import { useNavigation } from "@react-navigation/native";

import { usePlan } from "@/hooks/queries/planQueries";
import { openSheet } from "@/hooks/store/overlayStore";

/** Opens "Export" or "Restore", on the free plan by way of the Upgrade sheet. */
export function useOpenArchiveScreen() {
  const navigation = useNavigation();
  const { isPro } = usePlan();
  return function openArchiveScreen(routeName) {
    const openScreen = () => navigation.navigate(routeName);
    if (isPro) openScreen();
    else openSheet("upgrade", { reason: "archive", onUpgraded: openScreen });
  };
}
