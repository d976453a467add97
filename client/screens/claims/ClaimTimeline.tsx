import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card, Section } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { radii, spacing } from "@/constants/theme";
import type { ClaimDetail } from "@/hooks/queries/claims";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { buildClaimTimeline, type ClaimTimelineStep } from "@/lib/domain/claimProgress";

const MARKER_SIZE = 20;

function StepMarker({ state }: Pick<ClaimTimelineStep, "state">): ReactElement {
  const { colors } = useTheme();
  if (state === "upcoming")
    return <View style={[styles.marker, { borderWidth: 2, borderColor: colors.fieldBorder }]} />;
  if (state === "current") return <View style={[styles.marker, { borderWidth: 6, borderColor: colors.primary }]} />;
  return (
    <View style={[styles.marker, { backgroundColor: state === "done" ? colors.success : colors.danger }]}>
      <Icon name={state === "done" ? "check" : "x"} size={12} color={colors.surface} />
    </View>
  );
}

interface TimelineRowProps {
  step: ClaimTimelineStep;
  nextStep: ClaimTimelineStep | undefined;
  deductible: number;
}

function TimelineRow({ step, nextStep, deductible }: TimelineRowProps): ReactElement {
  const { t } = useTranslation("claims");
  const { colors } = useTheme();
  const { formatDateTime, formatMoney } = useFormat();
  const { state, name, event } = step;
  const title = t(`steps.${name}`, { defaultValue: t("progress") });
  const deductibleText = name === "approved" && t("decision.deductibleNote", { amount: formatMoney(deductible) });
  const detail = event && [formatDateTime(event.at), deductibleText, event.note].filter(Boolean).join(" · ");

  return (
    <Inline
      gap="md"
      align="stretch"
      accessible
      aria-label={[title, t(`stepStates.${state}`), detail].filter(Boolean).join(", ")}
    >
      <Stack align="center">
        <StepMarker state={state} />
        {nextStep && (
          <View style={[styles.line, { backgroundColor: nextStep.event ? colors.success : colors.border }]} />
        )}
      </Stack>
      <Stack isFlexible style={nextStep && styles.spaced}>
        <AppText variant={state === "current" ? "bodyStrong" : "bodyMedium"} tone={event ? undefined : "neutral"}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" tone="neutral">
            {detail}
          </AppText>
        )}
      </Stack>
    </Inline>
  );
}

export function ClaimTimeline({ claim }: { claim: ClaimDetail }): ReactElement {
  const { t } = useTranslation("claims");
  const steps = buildClaimTimeline(claim.events, claim.status);
  return (
    <Section title={t("progress")}>
      <Card style={styles.card}>
        {steps.map((step, index) => (
          <TimelineRow
            key={step.event?.id ?? step.name}
            step={step}
            nextStep={steps[index + 1]}
            deductible={claim.deductible}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 2, marginVertical: 2 },
  spaced: { paddingBottom: spacing.lg },
});
