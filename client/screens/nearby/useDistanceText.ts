import { useTranslation } from "react-i18next";
import type { Place } from "@/hooks/queries/places";
import { useFormat } from "@/hooks/useFormat";

const METERS_PER_KM = 1000;

export function useDistanceText(): (place: Place) => string {
  const { t } = useTranslation("nearby");
  const { formatNumber } = useFormat();
  return ({ distanceMeters, isApproximate }) => {
    const stepMeters = isApproximate ? 100 : 10;
    const meters = Math.max(Math.round(distanceMeters / stepMeters), 1) * stepMeters;
    const distance =
      meters < METERS_PER_KM ? `${formatNumber(meters)} m` : `${formatNumber(meters / METERS_PER_KM, 1)} km`;
    return isApproximate ? t("aboutDistance", { distance }) : distance;
  };
}
