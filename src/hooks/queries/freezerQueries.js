import { useServiceMutation, useServiceQuery } from "@/hooks/queries/serviceHooks";
import {
  createFreezer,
  deleteFreezer,
  getFreezer,
  listFreezers,
  updateFreezer,
} from "@/services/freezerService";

export function useFreezers() {
  return useServiceQuery("freezers", listFreezers);
}

export function useFreezer(freezerId) {
  return useServiceQuery("freezer", getFreezer, { freezerId });
}

export function useCreateFreezer() {
  return useServiceMutation(createFreezer);
}

export function useUpdateFreezer() {
  return useServiceMutation(updateFreezer);
}

export function useDeleteFreezer() {
  return useServiceMutation(deleteFreezer);
}
