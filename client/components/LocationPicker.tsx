import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { MAJOR_CITIES } from "@/constants/cities";
import { radii, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useAdapters } from "@/hooks/useServices";
import type { Coordinates, LocationFailure, MapRegion, Position } from "@/lib/adapters/types";
import { AppMap, getRegionAround, MapPin } from "./AppMap";
import { AppText } from "./AppText";
import { Banner } from "./Banner";
import { IconButton } from "./Button";
import { Chip } from "./Choices";
import { Stack } from "./Stack";

const CITY_LEVEL_DELTA = 0.15;
const CITY_ACCURACY_METERS = 15_000;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Says why there is no position, and offers the way on. */
export function LocationFailureBanner({
  failure,
  onRetry,
}: {
  failure: LocationFailure;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const action =
    failure === "blocked"
      ? { label: t("openSettings"), onPress: system.openSettings }
      : { label: t("retry"), onPress: onRetry };
  return <Banner tone="warning" icon="map-pin" message={t(`location.failures.${failure}`)} action={action} />;
}

interface LocationPickerProps {
  /** A pin has a null accuracy. */
  value: Position | null;
  /** Asks for the GPS position on mount, if there is no value. */
  shouldLocateOnMount?: boolean;
  mapHeight?: number;
  onChange(position: Position): void;
}

/** A position from GPS or a pin. Without GPS it offers cities, to move the map or to stand in for it. */
export function LocationPicker({
  value,
  shouldLocateOnMount,
  mapHeight = 200,
  onChange,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { location, MapView } = useAdapters();
  const [region, setRegion] = useState(value ? getRegionAround(value) : null);
  const [cameraKey, setCameraKey] = useState(0);
  const [isLocating, setIsLocating] = useState(Boolean(shouldLocateOnMount) && !value);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const hasManualChoice = useRef(false);

  function moveCamera(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    setCameraKey((key) => key + 1);
  }

  const applyPosition = useEffectEvent((position: Position) => {
    // A late fix must not move a pin that the driver placed meanwhile.
    if (hasManualChoice.current) return;
    moveCamera(getRegionAround(position));
    onChange(position);
  });

  useEffect(() => {
    if (!isLocating) return;
    let isMounted = true;
    hasManualChoice.current = false;
    void location.getPosition().then((result) => {
      if (!isMounted) return;
      if (result.position) applyPosition(result.position);
      setFailure(result.failure ?? null);
      setIsLocating(false);
    });
    return () => {
      isMounted = false;
    };
  }, [isLocating, location]);

  function placePin({ lat, lng }: Coordinates, accuracyMeters: number | null = null): void {
    hasManualChoice.current = true;
    // Keeps the camera where it is.
    setRegion(region ?? getRegionAround({ lat, lng }));
    onChange({ lat, lng, accuracyMeters });
  }

  function chooseCity(city: Coordinates): void {
    if (!MapView) placePin(city, CITY_ACCURACY_METERS);
    moveCamera(getRegionAround(city, CITY_LEVEL_DELTA));
  }

  const notes = [
    value &&
      (value.accuracyMeters === null
        ? formatCoordinates(value)
        : t("location.accuracy", { meters: formatNumber(value.accuracyMeters) })),
    MapView && t(value ? "location.tapToMove" : "location.tapToPlace"),
  ];

  return (
    <Stack gap="sm">
      <View style={[styles.map, { height: mapHeight }]}>
        <AppMap
          region={region ?? (value ? getRegionAround(value) : getRegionAround(MAJOR_CITIES[0], CITY_LEVEL_DELTA))}
          cameraKey={cameraKey}
          markers={
            value ? [{ id: "pin", lat: value.lat, lng: value.lng, label: t("location.pin"), content: <MapPin /> }] : []
          }
          onPress={(coordinates) => placePin(coordinates)}
        />
        <View style={styles.locateButton}>
          <IconButton
            label={t("location.useCurrent")}
            icon="crosshair"
            variant="floating"
            isDisabled={isLocating}
            onPress={() => setIsLocating(true)}
          />
        </View>
      </View>
      <AppText variant="caption" tone="neutral" aria-live="polite">
        {isLocating ? t("location.locating") : notes.filter(Boolean).join(" · ")}
      </AppText>
      {failure && <LocationFailureBanner failure={failure} onRetry={() => setIsLocating(true)} />}
      {(failure || (!value && !isLocating)) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          aria-label={t("location.chooseCity")}
          contentContainerStyle={styles.cities}
        >
          {MAJOR_CITIES.map((city) => (
            <Chip
              key={city.name}
              role="button"
              label={city.name}
              isSelected={region?.lat === city.lat}
              onPress={() => chooseCity(city)}
            />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card, overflow: "hidden" },
  locateButton: { position: "absolute", right: spacing.md, bottom: spacing.md },
  cities: { gap: spacing.sm },
});
