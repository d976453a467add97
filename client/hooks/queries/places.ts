import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import type { Coordinates } from "@/lib/adapters/types";
import { readData } from "@/lib/api/client";
import type { operations } from "@/lib/api/schema";
import type { Schemas } from "@/lib/api/types";
import { rankSavedPlaces } from "@/lib/domain/savedPlaces";

export type Place = Schemas["Place"];
export type City = Schemas["City"];
export type PlaceFilter = Pick<operations["listPlaces"]["parameters"]["query"], "category" | "keyword">;

export const SEARCH_RADIUS_METERS = 5000;

/** Until a search has its own result, `places` holds what earlier searches found near `origin`. */
export function usePlaces(filter: PlaceFilter, origin: Coordinates | null) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const filterKey = ["places", filter.category, filter.keyword ?? ""];
  const position = { lat: origin?.lat ?? 0, lng: origin?.lng ?? 0 };
  const query = useQuery({
    queryKey: [...filterKey, position],
    queryFn: () =>
      readData(api.GET("/places", { params: { query: { ...filter, ...position, radius: SEARCH_RADIUS_METERS } } })),
    enabled: origin !== null,
  });
  if (query.data || !origin) return { query, places: query.data };

  const savedResults = queryClient.getQueriesData<Place[]>({ queryKey: filterKey });
  const savedPlaces = rankSavedPlaces(
    savedResults.flatMap(([, places]) => places ?? []),
    origin,
  );
  return { query, places: savedPlaces.length > 0 ? savedPlaces : undefined };
}

/** An empty search returns the largest cities. */
export function useCities(search: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["cities", search],
    queryFn: () => readData(api.GET("/cities", { params: { query: { search } } })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: search ? { isPersisted: false } : undefined,
  });
}
