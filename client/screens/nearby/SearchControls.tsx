import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/Button";
import { Chip } from "@/components/Choices";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { floatingShadow, radii, sizes, spacing } from "@/constants/theme";
import type { PlaceFilter } from "@/hooks/queries/places";
import { useTheme } from "@/hooks/useTheme";
import { CATEGORY_STYLES, CHIP_CATEGORIES } from "./categories";

interface SearchControlsProps {
  originName: string;
  filter: PlaceFilter;
  isLocating: boolean;
  onFilterChange(filter: PlaceFilter): void;
  onChooseCity(): void;
  onChooseKeyword(): void;
  onLocate(): void;
}

export function SearchControls({ originName, filter, isLocating, ...actions }: SearchControlsProps): ReactElement {
  const { t } = useTranslation(["nearby", "common"]);
  const { colors } = useTheme();
  return (
    <>
      <Inline style={styles.bar}>
        <Touchable
          label={t("changeOrigin", { originName })}
          onPress={actions.onChooseCity}
          style={[styles.origin, { backgroundColor: colors.surface }]}
        >
          <Icon name="map-pin" size={18} tone="primary" />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.originName}>
            {originName}
          </AppText>
          <Icon name="chevron-down" size={18} tone="neutral" />
        </Touchable>
        <IconButton label={t("keyword.title")} icon="search" variant="floating" onPress={actions.onChooseKeyword} />
        <IconButton
          label={t("common:location.useCurrent")}
          icon="crosshair"
          variant="floating"
          isDisabled={isLocating}
          onPress={actions.onLocate}
        />
      </Inline>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {CHIP_CATEGORIES.map((category) => (
          <Chip
            key={category}
            isFloating
            label={t(`categories.${category}`)}
            icon={CATEGORY_STYLES[category].icon}
            isSelected={filter.category === category}
            onPress={() => actions.onFilterChange({ category })}
          />
        ))}
        <Chip
          isFloating
          label={t("other")}
          icon="search"
          isSelected={filter.category === "other"}
          onPress={actions.onChooseKeyword}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  origin: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    ...floatingShadow,
  },
  originName: { flex: 1 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
