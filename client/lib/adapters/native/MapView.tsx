import { useEffect, useRef, useState, type ComponentType, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import NativeMapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import type { AppSettings } from "@/constants/config";
import { darkMapStyle } from "@/constants/theme";
import type { MapMarker, MapViewProps } from "../types";

const CAMERA_ANIMATION_MS = 350;
const MARKER_TRACKING_MS = 500;

function TrackedMarker({ marker }: { marker: MapMarker }): ReactElement {
  // While tracking, the map redraws the marker on every frame.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

function GoogleMapView({
  region,
  cameraKey,
  markers,
  colorScheme,
  padding,
  isStatic,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta } = region;

  useEffect(() => {
    if (isReady)
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, CAMERA_ANIMATION_MS);
  }, [isReady, cameraKey, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      customMapStyle={colorScheme === "dark" ? darkMapStyle : []}
      // Android throws if padding is set before the map exists.
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== "marker-press") onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
      onRegionChangeComplete={(next) =>
        onRegionChange?.({
          lat: next.latitude,
          lng: next.longitude,
          latDelta: next.latitudeDelta,
          lngDelta: next.longitudeDelta,
        })
      }
    >
      {markers.map((marker) => (
        <TrackedMarker key={[marker.id, marker.label, marker.appearanceKey, colorScheme].join()} marker={marker} />
      ))}
    </NativeMapView>
  );
}

/** Returns null without a key for this platform, because the Google Maps SDK then crashes the app. */
export function createMapView({ hasGoogleMapsKey }: AppSettings): ComponentType<MapViewProps> | null {
  return hasGoogleMapsKey[Platform.OS === "ios" ? "ios" : "android"] ? GoogleMapView : null;
}
