import { keepPreviousData } from "@tanstack/react-query";

import {
  usePagedServiceQuery,
  useServiceMutation,
  useServiceQuery,
} from "@/hooks/queries/serviceHooks";
import {
  createSample,
  deleteSample,
  getSample,
  listRecentProjects,
  listSamples,
  updateSample,
} from "@/services/sampleService";

export function useSamples({ text, order }) {
  return usePagedServiceQuery(
    "samples",
    listSamples,
    { text, order },
    { placeholderData: keepPreviousData },
  );
}

export function useSample(sampleId) {
  return useServiceQuery("sample", getSample, { sampleId }, { enabled: Boolean(sampleId) });
}

export function useRecentProjects() {
  return useServiceQuery("recentProjects", listRecentProjects);
}

export function useCreateSample() {
  return useServiceMutation(createSample);
}

export function useUpdateSample() {
  return useServiceMutation(updateSample);
}

export function useDeleteSample() {
  return useServiceMutation(deleteSample);
}
