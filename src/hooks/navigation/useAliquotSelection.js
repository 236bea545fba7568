import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { useBackButton } from "@/hooks/navigation/useBackButton";
import { useIsScreenVisible } from "@/hooks/navigation/useColumn";
import {
  endSelection,
  startSelection,
  toggleSelection,
  useSelectionStore,
} from "@/hooks/store/selectionStore";

const NO_IDS = [];

/** The calling screen's selection mode. It ends on Back and when the screen goes out of view. */
export function useAliquotSelection() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isVisible = useIsScreenVisible();
  const isSelecting = useSelectionStore((state) => state.routeKey === key);
  const selectedIds = useSelectionStore((state) => (isSelecting ? state.aliquotIds : NO_IDS));

  useBackButton(isSelecting, endSelection);
  useEffect(() => {
    if (isSelecting && !isVisible) endSelection();
  }, [isSelecting, isVisible]);
  // A screen also unmounts when it moves to another column, and then its route still exists.
  useEffect(
    () => () => {
      const hasRoute = navigation.getState()?.routes.some((route) => route.key === key);
      if (!hasRoute && useSelectionStore.getState().routeKey === key) endSelection();
    },
    [navigation, key],
  );

  return {
    isSelecting,
    selectedIds,
    startSelection: () => startSelection(key),
    endSelection,
    toggleAliquots: (aliquots) =>
      toggleSelection(
        key,
        aliquots.map((aliquot) => aliquot.id),
      ),
  };
}
