import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { MapViewProps } from "@/lib/adapters/types";
import { AppMap } from "./AppMap";
import { IconButton } from "./Button";
import { Inline, Stack } from "./Stack";
import { Touchable } from "./Touchable";

interface MapScreenProps {
  /** Omit it while there is nothing to show on the map. */
  map?: Pick<MapViewProps, "region" | "cameraKey" | "markers">;
  /** Floating buttons, opposite the back button. */
  actions?: ReactNode;
  /** The share of the screen that the expanded panel can take. */
  maxPanelHeight?: `${number}%`;
  /** Pinned under the panel's content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A map above a scrolling panel, for a route with `headerShown: false`. */
export function MapScreen({ map, actions, maxPanelHeight = "68%", footer, children }: MapScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const controlsTop = insets.top + spacing.md;

  return (
    <Stack isFlexible style={{ backgroundColor: colors.mapLand }}>
      <View style={styles.map}>{map && <AppMap {...map} padding={{ top: controlsTop, bottom: radii.sheet }} />}</View>
      <Inline justify="space-between" style={[styles.controls, { top: controlsTop }]}>
        <IconButton label={t("back")} icon="chevron-left" variant="floating" onPress={navigation.goBack} />
        <Inline>{actions}</Inline>
      </Inline>
      <View
        style={[
          styles.panel,
          {
            maxHeight: isCollapsed ? "34%" : maxPanelHeight,
            paddingBottom: insets.bottom,
            backgroundColor: colors.background,
          },
        ]}
      >
        <Touchable
          label={t(isCollapsed ? "mapPanel.expand" : "mapPanel.collapse")}
          onPress={() => setIsCollapsed(!isCollapsed)}
          style={styles.handleTarget}
        >
          <View style={[styles.handle, { backgroundColor: colors.fieldBorder }]} />
        </Touchable>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -radii.sheet },
  controls: { position: "absolute", left: spacing.lg, right: spacing.lg, pointerEvents: "box-none" },
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  // The target is taller than the space that it takes, and overlaps the content's heading.
  handleTarget: {
    zIndex: 1,
    alignSelf: "center",
    height: sizes.touchTarget,
    marginBottom: -spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  handle: { width: 40, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
