import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { City } from "@/hooks/queries/places";
import { useAccount, useAdapters } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { Coordinates, LocationFailure, LocationResult } from "@/lib/adapters/types";

const POSITION_QUERY_KEY = ["nearby", "position"];
const SAVED_CITY_QUERY_KEY = ["nearby", "city"];
const SAVED_CITY_STORAGE_KEY = "nearbyCity";
const POSITION_STALE_TIME_MS = 60_000;
const DEVICE_QUERY_OPTIONS = { networkMode: "always", meta: { isPersisted: false } } as const;

export type SearchOrigin = Coordinates & ({ source: "gps" | "map" } | { source: "city"; name: string });

export interface SearchOriginState {
  origin: SearchOrigin | null;
  failure: LocationFailure | undefined;
  isLocating: boolean;
  /** Increases each time the driver returns to their GPS position. */
  recenterCount: number;
  /** Returns to the GPS position, and asks for permission if needed. */
  locateDriver(): void;
  chooseCity(city: City): void;
  chooseArea(center: Coordinates): void;
}

/** The driver's choice, or else their GPS position, or else the city that they chose last. */
export function useSearchOrigin(): SearchOriginState {
  const { t } = useTranslation();
  const { location, system } = useAdapters();
  const showToast = useToast();
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const [chosenOrigin, setChosenOrigin] = useState<SearchOrigin | null>(null);
  const [recenterCount, setRecenterCount] = useState(0);

  const { data: result } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: POSITION_QUERY_KEY,
    async queryFn(): Promise<LocationResult> {
      const previous = queryClient.getQueryData<LocationResult>(POSITION_QUERY_KEY);
      // Closing the permission prompt refocuses the app, so a refresh that asked again would loop.
      const next = await location.getPosition({ shouldAskPermission: !previous });
      return next.failure === "unavailable" && previous?.position ? previous : next;
    },
    enabled: useIsFocused(),
    staleTime: ({ state }) => (state.data?.position ? POSITION_STALE_TIME_MS : 0),
  });
  const savedCityQuery = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: SAVED_CITY_QUERY_KEY,
    queryFn: async (): Promise<SearchOrigin | null> =>
      JSON.parse((await storage.getItem(SAVED_CITY_STORAGE_KEY)) ?? "null"),
  });

  function reportFailure(failure: LocationFailure): void {
    showToast({
      message: t(`location.failures.${failure}`),
      actions: failure === "blocked" ? [{ label: t("openSettings"), onPress: system.openSettings }] : undefined,
    });
  }

  const locateMutation = useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess(nextResult) {
      // A failure does not discard a position that is already known.
      if (nextResult.position || !result?.position) queryClient.setQueryData(POSITION_QUERY_KEY, nextResult);
      if (nextResult.failure) return reportFailure(nextResult.failure);
      setChosenOrigin(null);
      setRecenterCount((count) => count + 1);
    },
  });

  function chooseCity({ name, lat, lng }: City): void {
    const city: SearchOrigin = { source: "city", name, lat, lng };
    setChosenOrigin(city);
    void storage.setItem(SAVED_CITY_STORAGE_KEY, JSON.stringify(city));
  }

  const gpsOrigin: SearchOrigin | undefined = result?.position && { ...result.position, source: "gps" };
  const fallbackOrigin = result?.failure && savedCityQuery.data;
  return {
    origin: chosenOrigin ?? gpsOrigin ?? fallbackOrigin ?? null,
    failure: result?.failure,
    isLocating: locateMutation.isPending,
    recenterCount,
    locateDriver: locateMutation.mutate,
    chooseCity,
    chooseArea: ({ lat, lng }) => setChosenOrigin({ source: "map", lat, lng }),
  };
}
