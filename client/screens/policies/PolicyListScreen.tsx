import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListScreen } from "@/components/ListScreen";
import { EmptyState, QueryPlaceholder } from "@/components/States";
import { Touchable } from "@/components/Touchable";
import { usePolicies, type Policy } from "@/hooks/queries/policies";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { summarizePolicyStatus } from "@/lib/domain/policyStatus";
import { getLocalDate } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { PolicyCard } from "./PolicyCard";
import { PolicyListSkeleton } from "./PolicySkeletons";

export function PolicyListScreen({ navigation }: ScreenProps<"PolicyList">): ReactElement {
  const { t } = useTranslation("policies");
  const { formatDate } = useFormat();
  const query = usePolicies();
  const today = getLocalDate(useNow());
  const isExpired = (policy: Policy): boolean => summarizePolicyStatus(policy, today).status === "expired";
  const policies = [...(query.data ?? [])].sort(
    (first, second) => Number(isExpired(first)) - Number(isExpired(second)),
  );
  const linkAction = {
    label: t("link.title"),
    icon: "link",
    onPress: () => navigation.navigate("PolicyLink"),
  } as const;

  function renderPolicy(policy: Policy): ReactElement {
    const { status, period } = summarizePolicyStatus(policy, today);
    const periodText = t("card.period", { from: formatDate(period.startDate), until: formatDate(period.endDate) });
    return (
      <Touchable
        label={[policy.policyNumber, policy.plate, t(`statuses.${status}`), periodText].join(", ")}
        onPress={() => navigation.navigate("PolicyDetail", { policyId: policy.id })}
      >
        <PolicyCard {...{ policy, status, period }} />
      </Touchable>
    );
  }

  return (
    <ListScreen
      title={t("list.title")}
      layout="cards"
      items={policies}
      renderItem={renderPolicy}
      header={query.data && <OfflineBanner />}
      footer={policies.length > 0 && <Button {...linkAction} />}
      onRefresh={query.refetch}
      placeholder={
        query.data ? (
          <EmptyState
            icon="shield"
            tone="success"
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
            action={linkAction}
          >
            <Button label={t("list.getQuote")} variant="plain" onPress={() => navigation.navigate("QuoteRequest")} />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={query} skeleton={<PolicyListSkeleton />} />
        )
      }
    />
  );
}
