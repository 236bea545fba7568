import { keepPreviousData } from "@tanstack/react-query";

import { useServiceMutation, useServiceQuery } from "@/hooks/queries/serviceHooks";
import { useSettingsStore } from "@/hooks/store/settingsStore";
import {
  createBox,
  deleteBox,
  getBox,
  listBoxes,
  listBoxesByIds,
  moveBox,
  updateBox,
} from "@/services/boxService";

export function useBoxes() {
  return useServiceQuery("boxes", listBoxes);
}

export function useBox(boxId) {
  return useServiceQuery("box", getBox, { boxId }, { enabled: Boolean(boxId) });
}

export function useRecentBoxes() {
  const boxIds = useSettingsStore((settings) => settings.recentBoxIds);
  return useServiceQuery(
    "boxesByIds",
    listBoxesByIds,
    { boxIds },
    { placeholderData: keepPreviousData },
  );
}

export function useCreateBox() {
  return useServiceMutation(createBox);
}

export function useUpdateBox() {
  return useServiceMutation(updateBox);
}

export function useMoveBox() {
  return useServiceMutation(moveBox);
}

export function useDeleteBox() {
  return useServiceMutation(deleteBox);
}
