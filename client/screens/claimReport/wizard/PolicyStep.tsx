import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge, PlateBadge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Selectable } from "@/components/Choices";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { EmptyState, QueryPlaceholder, Skeleton } from "@/components/States";
import { getVehicleName } from "@/components/VehicleSheet";
import { radii, spacing } from "@/constants/theme";
import { usePolicies } from "@/hooks/queries/policies";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";
import { summarizePolicyStatus } from "@/lib/domain/policyStatus";
import { getLocalDate } from "@/lib/i18n/format";
import type { StepProps } from "./stepProps";

const STATUS_TONES = { active: "success", expiring: "warning", upcoming: "primary", expired: "neutral" } as const;

interface PolicyOptionProps {
  policy: Schemas["Policy"];
  isSelected: boolean;
  onPress(): void;
}

function PolicyOption({ policy, isSelected, onPress }: PolicyOptionProps): ReactElement {
  const { t } = useTranslation("policies");
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const { plate, policyNumber } = policy;
  const { status, period } = summarizePolicyStatus(policy, getLocalDate(useNow()));
  const vehicle = useVehicles().data?.find((candidate) => candidate.plate === plate);
  const statusLabel = t(`statuses.${status}`);
  return (
    <Selectable
      {...{ isSelected, onPress }}
      label={`${plate}, ${policyNumber}, ${statusLabel}`}
      style={[
        styles.option,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      <Stack gap="sm" isFlexible>
        <Inline isWrapping>
          <PlateBadge plate={plate} />
          <Badge label={statusLabel} tone={STATUS_TONES[status]} />
        </Inline>
        <Stack>
          <AppText variant="bodyStrong">{vehicle ? getVehicleName(vehicle) : policy.holderName}</AppText>
          <AppText variant="caption" tone="neutral">
            {policyNumber}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {formatDate(period.startDate)} – {formatDate(period.endDate)}
          </AppText>
        </Stack>
      </Stack>
      <Icon name={isSelected ? "check-circle" : "circle"} size={24} tone={isSelected ? "primary" : "neutral"} />
    </Selectable>
  );
}

export function PolicyStep({ draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation("claimReport");
  const navigation = useNavigation();
  const query = usePolicies();
  const linkPolicy = (): void => navigation.navigate("PolicyLink");

  // Covers a policy that loads, or is linked, after the draft has started.
  const onlyPolicyId = query.data?.length === 1 ? query.data[0]?.id : undefined;
  const selectDefaultPolicy = useEffectEvent((policyId: string) => {
    // After a refusal, the remaining policy is probably for another car.
    if (!draft.policyId && !draft.refusalCode) onChange({ policyId });
  });
  useEffect(() => {
    if (onlyPolicyId) selectDefaultPolicy(onlyPolicyId);
  }, [onlyPolicyId]);

  if (!query.data) return <QueryPlaceholder query={query} skeleton={<Skeleton rowCount={2} />} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="shield"
        title={t("policy.emptyTitle")}
        message={t("policy.emptyMessage")}
        action={{ label: t("policy.link"), icon: "link", onPress: linkPolicy }}
      />
    );
  }

  return (
    <>
      <OfflineBanner message={t("start.offline")} />
      <Stack gap="md" role="radiogroup">
        {query.data.map((policy) => (
          <PolicyOption
            key={policy.id}
            policy={policy}
            isSelected={policy.id === draft.policyId}
            onPress={() => onChange({ policyId: policy.id })}
          />
        ))}
      </Stack>
      <Button label={t("policy.linkAnother")} icon="plus" variant="plain" onPress={linkPolicy} />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
