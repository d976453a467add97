import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors, getTint, radii, spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import type { Coordinates, MapRegion, MapViewProps } from "@/lib/adapters/types";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Stack } from "./Stack";

const STREET_LEVEL_DELTA = 0.006;

export function getRegionAround({ lat, lng }: Coordinates, delta = STREET_LEVEL_DELTA): MapRegion {
  return { lat, lng, latDelta: delta, lngDelta: delta };
}

/** Fills its parent. In a build without a map it says so, and the screen must offer another way. */
export function AppMap(props: Omit<MapViewProps, "colorScheme">): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { colors, scheme } = useTheme();
  if (MapView) return <MapView {...props} colorScheme={scheme} />;
  return (
    <Stack
      gap="sm"
      align="center"
      justify="center"
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: props.padding?.top, paddingBottom: props.padding?.bottom, backgroundColor: colors.mapLand },
      ]}
    >
      <Icon name="map" size={28} tone="neutral" />
      <AppText variant="small" tone="neutral" isCentered>
        {t("location.noMap")}
      </AppText>
    </Stack>
  );
}

/** The marker of a position. */
export function MapPin({ color = fixedColors.emergency }: { color?: string }): ReactElement {
  return (
    <View style={[styles.halo, { backgroundColor: getTint(color) }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.lg, borderRadius: radii.pill },
  dot: { width: 24, height: 24, borderWidth: 3, borderRadius: radii.pill, borderColor: fixedColors.white },
});
