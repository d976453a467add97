import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import type { Coordinates } from "@/lib/adapters/types";
import { readData } from "@/lib/api/client";
import { CLAIMS_QUERY_KEY } from "./claims";

const SURVEY_SLOTS_QUERY_KEY = ["surveySlots"];

/** Where the incident happened. Locations are listed by their distance from it. */
export type SurveyOrigin = Partial<Coordinates> | { claimId: string };

export function useSurveyAvailability(origin: SurveyOrigin, locationId: string | undefined) {
  const { api } = useAccount();
  const query = { ...origin, locationId };
  return useQuery({
    queryKey: [...SURVEY_SLOTS_QUERY_KEY, query],
    queryFn: () => readData(api.GET("/survey-slots", { params: { query } })),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

export function useBookSurvey(claimId: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (surveySlotId: string) =>
      readData(api.PUT("/claims/{id}/survey", { params: { path: { id: claimId } }, body: { surveySlotId } })),
    // After a timeout the booking may exist, and after a refusal the free slots have changed.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: CLAIMS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: SURVEY_SLOTS_QUERY_KEY });
    },
  });
}
