import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useAdapters } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { Coordinates } from "@/lib/adapters/types";
import { buildDirectionsUrl, buildMapSearchUrl, type Destination } from "@/lib/domain/mapLinks";

interface MapApp {
  openDirections(destination: Destination): void;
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
    openDirections: (destination) => openUrl(buildDirectionsUrl(Platform.OS, destination)),
    openSearch: (text, center) => openUrl(buildMapSearchUrl(Platform.OS, text, center)),
  };
}
