import { keepPreviousData } from "@tanstack/react-query";

import {
  usePagedServiceQuery,
  useServiceMutation,
  useServiceQuery,
} from "@/hooks/queries/serviceHooks";
import { listCustodyEvents, listHolders } from "@/services/custodyLogService";
import {
  checkOutAliquots,
  consumeAliquots,
  moveAliquots,
  returnAliquots,
  setDueDate,
} from "@/services/custodyService";

export function useAliquotEvents(aliquotId) {
  return usePagedServiceQuery("events", listCustodyEvents, { aliquotId });
}

export function useCustodyLog(filters) {
  return usePagedServiceQuery("events", listCustodyEvents, filters, {
    placeholderData: keepPreviousData,
  });
}

export function useHolders() {
  return useServiceQuery("holders", listHolders);
}

export function useCheckOutAliquots() {
  return useServiceMutation(checkOutAliquots);
}

export function useReturnAliquots() {
  return useServiceMutation(returnAliquots);
}

export function useMoveAliquots() {
  return useServiceMutation(moveAliquots);
}

export function useConsumeAliquots() {
  return useServiceMutation(consumeAliquots);
}

export function useSetDueDate() {
  return useServiceMutation(setDueDate);
}
