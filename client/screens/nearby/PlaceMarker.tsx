import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { radii } from "@/constants/theme";
import type { Place } from "@/hooks/queries/places";
import { useTheme } from "@/hooks/useTheme";
import { CATEGORY_STYLES } from "./categories";

const MARKER_SIZE = 38;

/** Shows the category's icon for one place, and the count for a cluster. */
export function PlaceMarker({ category, count }: { category: Place["category"]; count: number }): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = CATEGORY_STYLES[category];
  const isCluster = count > 1;
  const fill = isCluster
    ? { backgroundColor: colors.surface, borderColor: colors[tone] }
    : { backgroundColor: colors[tone], borderColor: colors.surface };
  return (
    <View style={[styles.marker, fill]}>
      {isCluster ? (
        <AppText variant="bodyStrong" tone={tone} allowFontScaling={false}>
          {count}
        </AppText>
      ) : (
        <Icon name={icon} size={17} color={colors.surface} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
