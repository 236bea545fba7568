import { useServiceMutation, useServiceQuery } from "@/hooks/queries/serviceHooks";
import {
  createRack,
  deleteRack,
  getRack,
  listRacks,
  moveRack,
  updateRack,
} from "@/services/rackService";

export function useRacks() {
  return useServiceQuery("racks", listRacks);
}

export function useRack(rackId) {
  return useServiceQuery("rack", getRack, { rackId });
}

export function useCreateRack() {
  return useServiceMutation(createRack);
}

export function useUpdateRack() {
  return useServiceMutation(updateRack);
}

export function useMoveRack() {
  return useServiceMutation(moveRack);
}

export function useDeleteRack() {
  return useServiceMutation(deleteRack);
}
