import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconTile, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { spacing, type Tone } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";

export function FeatureTiles(): ReactElement {
  const { t } = useTranslation("home");
  const { navigate } = useNavigation();
  const width = useHasLargeText() ? "50%" : "25%";
  const tiles: { label: string; icon: IconName; tone: Tone; onPress(): void }[] = [
    { label: t("tiles.claim"), icon: "camera", tone: "primary", onPress: () => navigate("ClaimStart") },
    { label: t("tiles.roadside"), icon: "tow-truck", tone: "danger", onPress: () => navigate("Roadside") },
    { label: t("tiles.policies"), icon: "shield", tone: "success", onPress: () => navigate("PolicyList") },
    { label: t("tiles.quote"), icon: "tag", tone: "accent", onPress: () => navigate("QuoteRequest") },
    { label: t("tiles.addFuel"), icon: "fuel", tone: "primary", onPress: () => navigate("ExpenseForm") },
    {
      label: t("tiles.nearby"),
      icon: "map-pin",
      tone: "warning",
      onPress: () => navigate("Tabs", { screen: "Nearby" }),
    },
    { label: t("tiles.friends"), icon: "users", tone: "success", onPress: () => navigate("GroupList") },
    { label: t("tiles.news"), icon: "book-open", tone: "accent", onPress: () => navigate("News") },
  ];

  return (
    <Card style={styles.grid}>
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Touchable key={icon} label={label} onPress={onPress} style={[styles.tile, { width }]}>
          <IconTile name={icon} tone={tone} size={48} />
          <AppText variant="captionMedium" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  tile: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
});
