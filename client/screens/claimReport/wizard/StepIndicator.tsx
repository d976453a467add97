import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { WIZARD_STEPS } from "@/lib/domain/claimDraft";

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation("claimReport");
  const { colors } = useTheme();

  function renderMarker(index: number): ReactElement {
    const isDone = index < stepIndex;
    const fill = {
      backgroundColor: isDone ? colors.primary : colors.surface,
      borderColor: index <= stepIndex ? colors.primary : colors.surface,
    };
    return (
      <Stack align="center" justify="center" style={[styles.marker, fill]}>
        {isDone ? (
          <Icon name="check" size={14} color={colors.onPrimary} />
        ) : (
          <AppText variant="badge" tone={index === stepIndex ? "primary" : "neutral"} maxFontSizeMultiplier={1.3}>
            {index + 1}
          </AppText>
        )}
      </Stack>
    );
  }

  return (
    <Inline
      accessible
      role="progressbar"
      aria-label={t("wizard.progress", { step: stepIndex + 1, total: WIZARD_STEPS.length })}
      style={styles.indicator}
    >
      {WIZARD_STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && (
            <View style={[styles.line, { backgroundColor: index <= stepIndex ? colors.primary : colors.border }]} />
          )}
          {renderMarker(index)}
        </Fragment>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: spacing.sm },
  marker: { width: 28, height: 28, borderWidth: 2, borderRadius: radii.pill },
  line: { flex: 1, height: 2, borderRadius: radii.pill },
});
