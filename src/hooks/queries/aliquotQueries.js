import { keepPreviousData } from "@tanstack/react-query";

import {
  usePagedServiceQuery,
  useServiceMutation,
  useServiceQuery,
} from "@/hooks/queries/serviceHooks";
import {
  deleteAliquots,
  getAliquot,
  getOverdueCount,
  listAliquotsByIds,
  listDueAliquots,
  listRecentAliquots,
  updateAliquot,
} from "@/services/aliquotService";
import { createAliquotInNextCell, createAliquots } from "@/services/intakeService";

export function useAliquot(aliquotId) {
  return useServiceQuery("aliquot", getAliquot, { aliquotId });
}

export function useAliquotsByIds(aliquotIds) {
  return useServiceQuery(
    "aliquotsByIds",
    listAliquotsByIds,
    { aliquotIds },
    { placeholderData: keepPreviousData },
  );
}

export function useRecentAliquots() {
  return useServiceQuery("recentAliquots", listRecentAliquots);
}

export function useDueAliquots() {
  return usePagedServiceQuery("dueAliquots", listDueAliquots);
}

export function useOverdueCount() {
  return useServiceQuery("overdueCount", getOverdueCount);
}

export function useCreateAliquots() {
  return useServiceMutation(createAliquots);
}

export function useCreateAliquotInNextCell() {
  return useServiceMutation(createAliquotInNextCell);
}

export function useUpdateAliquot() {
  return useServiceMutation(updateAliquot);
}

export function useDeleteAliquots() {
  return useServiceMutation(deleteAliquots);
}
