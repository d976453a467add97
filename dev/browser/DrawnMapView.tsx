import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colorSchemes } from "@/constants/theme";
import type { MapViewProps } from "@/lib/adapters/types";

const MAIN_ROADS = "M-10 330C120 300 250 250 410 190M90-10l50 820M-10 600l420-40";
const SIDE_ROADS =
  "M-10 110l420 40M-10 230l420 50M-10 420l420 30M-10 510l420-10M-10 700l420 30M210-10l20 820M330-10l-20 820M30-10l-10 820";
const RIVER = "M410 40C340 90 380 170 300 300s20 260-60 510";

/** Markers at their coordinates on a drawn backdrop. It takes taps, and does not pan or zoom. */
export function DrawnMapView({
  region,
  markers,
  colorScheme,
  padding = { top: 0, bottom: 0 },
  onPress,
}: MapViewProps): ReactElement {
  const colors = colorSchemes[colorScheme];
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const visibleHeight = Math.max(height - padding.top - padding.bottom, 1);
  const center = { x: width / 2, y: padding.top + visibleHeight / 2 };
  const pixelsPerDegree = Math.min(width / region.lngDelta, visibleHeight / region.latDelta);

  return (
    <View
      style={[styles.map, { backgroundColor: colors.mapLand }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width="100%" height="100%" viewBox="0 0 400 800" preserveAspectRatio="xMidYMid slice" fill="none">
        <Path d={RIVER} stroke={colors.mapWater} strokeWidth={12} />
        <Path d={SIDE_ROADS} stroke={colors.mapRoad} strokeWidth={4} />
        <Path d={MAIN_ROADS} stroke={colors.mapRoad} strokeWidth={11} />
      </Svg>
      <Pressable
        testID="map"
        style={StyleSheet.absoluteFill}
        onPress={({ nativeEvent }) => {
          const { offsetX, offsetY } = nativeEvent as unknown as MouseEvent;
          onPress?.({
            lat: region.lat - (offsetY - center.y) / pixelsPerDegree,
            lng: region.lng + (offsetX - center.x) / pixelsPerDegree,
          });
        }}
      />
      {markers.map(({ id, lat, lng, label, content, onPress: onMarkerPress }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={onMarkerPress}
          style={[
            styles.marker,
            {
              left: center.x + (lng - region.lng) * pixelsPerDegree,
              top: center.y - (lat - region.lat) * pixelsPerDegree,
            },
          ]}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: "absolute", inset: 0, overflow: "hidden" },
  marker: { position: "absolute", transform: [{ translateX: "-50%" }, { translateY: "-50%" }] },
});
