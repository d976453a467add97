import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { Place } from "@/hooks/queries/places";
import { useAdapters } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { Coordinates } from "@/lib/adapters/types";
import { buildDirectionsUrl, buildMapSearchUrl } from "@/lib/domain/mapLinks";

interface MapApp {
  openDirections(place: Place): void;
  openSearch(text: string, center: Coordinates): void;
}

export function useMapApp(): MapApp {
  const { t } = useTranslation("nearby");
  const { system } = useAdapters();
  const showToast = useToast();

  function openUrl(url: string): void {
    system.openUrl(url).catch(() => showToast({ message: t("mapAppFailed"), isError: true }));
  }

  return {
    openDirections: (place) => openUrl(buildDirectionsUrl(Platform.OS, place)),
    openSearch: (text, center) => openUrl(buildMapSearchUrl(Platform.OS, text, center)),
  };
}
