import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppMap, getRegionAround, MapPin } from "@/components/AppMap";
import { Chip } from "@/components/Choices";
import { spacing } from "@/constants/theme";
import type { Place } from "@/hooks/queries/places";
import { useTheme } from "@/hooks/useTheme";
import type { Coordinates, MapMarker, MapRegion } from "@/lib/adapters/types";
import { getDistanceMeters } from "@/lib/domain/distance";
import { clusterPoints, type Cluster } from "@/lib/domain/markerClusters";
import { PlaceMarker } from "./PlaceMarker";
import type { SearchOrigin } from "./useSearchOrigin";

const INDONESIA_REGION: MapRegion = { lat: -2.5, lng: 118, latDelta: 18, lngDelta: 46 };
const MIN_FITTED_DELTA = 0.02;
const FIT_MARGIN_FACTOR = 1.2;
const CLUSTER_RADIUS_POINTS = 54;
const CLUSTER_ZOOM_FACTOR = 3;
// Closer than this, places that share a building would never leave their cluster.
const MIN_CLUSTERING_DELTA = 0.002;
const NEW_AREA_DISTANCE_METERS = 2000;

function fitRegion(origin: Coordinates, places: Place[]): MapRegion {
  const offsets = places.flatMap(({ lat, lng }) => [Math.abs(lat - origin.lat), Math.abs(lng - origin.lng)]);
  return getRegionAround(origin, Math.max(MIN_FITTED_DELTA, 2 * FIT_MARGIN_FACTOR * Math.max(0, ...offsets)));
}

/** Where the camera has moved since the map showed the fitted region that `fitKey` identifies. */
interface CameraState {
  fitKey: string;
  targetRegion: MapRegion;
  visibleRegion: MapRegion;
}

interface PlacesMapProps {
  origin: SearchOrigin | null;
  places: Place[];
  /** A change returns the camera to the fitted region. */
  cameraKey: number;
  padding: { top: number; bottom: number };
  onOpen(place: Place): void;
  onSearchArea(center: Coordinates): void;
}

export function PlacesMap({ origin, places, cameraKey, padding, onOpen, onSearchArea }: PlacesMapProps): ReactElement {
  const { t } = useTranslation("nearby");
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [movedCamera, setMovedCamera] = useState<CameraState | null>(null);
  const fittedRegion = origin ? fitRegion(origin, places) : INDONESIA_REGION;
  const fitKey = JSON.stringify([fittedRegion, cameraKey]);
  const camera =
    movedCamera?.fitKey === fitKey ? movedCamera : { fitKey, targetRegion: fittedRegion, visibleRegion: fittedRegion };
  const { lngDelta } = camera.visibleRegion;

  function zoomToCluster(cluster: Coordinates): void {
    const region = getRegionAround(cluster, lngDelta / CLUSTER_ZOOM_FACTOR);
    setMovedCamera({ fitKey, targetRegion: region, visibleRegion: region });
  }

  function buildMarker(cluster: Cluster<Place>): MapMarker {
    const [place] = cluster.points;
    const count = cluster.points.length;
    return {
      id: place.id,
      lat: cluster.lat,
      lng: cluster.lng,
      label: count > 1 ? t("clusterLabel", { placeCount: count }) : place.name,
      content: <PlaceMarker category={place.category} count={count} />,
      onPress: () => (count > 1 ? zoomToCluster(cluster) : onOpen(place)),
    };
  }

  const clusterRadius = lngDelta < MIN_CLUSTERING_DELTA ? 0 : (lngDelta * CLUSTER_RADIUS_POINTS) / width;
  const driverMarkers: MapMarker[] =
    origin?.source === "gps"
      ? [
          {
            id: "driver",
            lat: origin.lat,
            lng: origin.lng,
            label: t("you"),
            content: <MapPin color={colors.primary} />,
          },
        ]
      : [];
  const isInNewArea = origin && getDistanceMeters(origin, camera.visibleRegion) > NEW_AREA_DISTANCE_METERS;

  return (
    <>
      <AppMap
        region={camera.targetRegion}
        cameraKey={cameraKey}
        markers={[...driverMarkers, ...clusterPoints(places, clusterRadius).map(buildMarker)]}
        padding={padding}
        onRegionChange={(visibleRegion) => setMovedCamera({ ...camera, visibleRegion })}
      />
      {isInNewArea && (
        <View style={[styles.searchArea, { bottom: padding.bottom + spacing.md }]}>
          <Chip
            role="button"
            isFloating
            icon="refresh-cw"
            label={t("searchArea")}
            onPress={() => onSearchArea(camera.visibleRegion)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ searchArea: { position: "absolute", alignSelf: "center" } });
