import { queryClient } from "@/hooks/queries/queryClient";
import { useClockStore } from "@/hooks/store/clockStore";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { useEntitlementStore } from "@/hooks/store/entitlementStore";
import { useOverlayStore } from "@/hooks/store/overlayStore";
import { useScanListStore } from "@/hooks/store/scanListStore";
import { useSelectionStore } from "@/hooks/store/selectionStore";
import { useSettingsStore } from "@/hooks/store/settingsStore";

const STORES = [
  useClockStore,
  useDatabaseStore,
  useEntitlementStore,
  useOverlayStore,
  useScanListStore,
  useSelectionStore,
  useSettingsStore,
];

/** Drops everything that the app holds in memory, as the end of its process does. */
export function resetAppState() {
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  queryClient.clear();
}
