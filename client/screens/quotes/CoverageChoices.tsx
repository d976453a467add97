import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Selectable } from "@/components/Choices";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { radii, spacing } from "@/constants/theme";
import { usePremiumEstimate, type Quote } from "@/hooks/queries/quotes";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

const COVERAGE_TYPES: Quote["coverage"][] = ["comprehensive", "total_loss_only"];

interface CoverageChoicesProps {
  plate: string;
  sumInsured: number | null;
  value: Quote["coverage"];
  isDisabled: boolean;
  onChange(coverage: Quote["coverage"]): void;
}

/** Both coverage types, each with its explanation and estimated premium. */
export function CoverageChoices({
  plate,
  sumInsured,
  value,
  isDisabled,
  onChange,
}: CoverageChoicesProps): ReactElement {
  const { t } = useTranslation(["quotes", "policies"]);
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const estimate = usePremiumEstimate(plate, sumInsured);

  function getEstimateText(coverage: Quote["coverage"]): string {
    const range = estimate.data?.[coverage];
    if (range) return t("estimate.range", { min: formatMoney(range.min), max: formatMoney(range.max) });
    if (sumInsured === null) return t("estimate.needsAmount");
    return t(estimate.isError || estimate.isPaused ? "estimate.unavailable" : "estimate.loading");
  }

  return (
    <Stack gap="sm" role="radiogroup">
      {COVERAGE_TYPES.map((coverage) => {
        const isSelected = coverage === value;
        const name = t(`policies:coverages.${coverage}.name`);
        const description = t(`policies:coverages.${coverage}.description`);
        return (
          <Selectable
            key={coverage}
            label={`${name}. ${description} ${t("estimate.label")}: ${getEstimateText(coverage)}`}
            isSelected={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(coverage)}
            style={[
              styles.choice,
              { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.surface },
            ]}
          >
            <Inline justify="space-between">
              <AppText variant="bodyStrong" style={styles.name}>
                {name}
              </AppText>
              <Icon name={isSelected ? "check-circle" : "circle"} tone={isSelected ? "primary" : "neutral"} />
            </Inline>
            <AppText variant="caption" tone="neutral">
              {description}
            </AppText>
            <Stack style={[styles.estimate, { borderColor: colors.border }]}>
              <AppText variant="overline" tone="neutral">
                {t("estimate.label")}
              </AppText>
              <AppText variant={estimate.data ? "bodyStrong" : "small"} tone={estimate.data ? "primary" : "neutral"}>
                {getEstimateText(coverage)}
              </AppText>
            </Stack>
          </Selectable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  name: { flex: 1 },
  estimate: { marginTop: spacing.xs, paddingTop: spacing.sm, borderTopWidth: 1 },
});
