import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CallAction } from "@/components/CallButton";
import { Section } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { EmptyState, QueryContent } from "@/components/States";
import { usePolicies, type Policy } from "@/hooks/queries/policies";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useAdapters } from "@/hooks/useServices";
import { summarizePolicyStatus } from "@/lib/domain/policyStatus";
import { formatPhone, getLocalDate } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { PolicyCard } from "./PolicyCard";
import { PolicyDetailSkeleton } from "./PolicySkeletons";

type Period = Policy["currentPeriod"];

const EXTENSION_ICONS: Record<Period["extensions"][number], IconName> = {
  flood: "cloud-rain",
  earthquake: "activity",
  riot: "alert-triangle",
  terrorism: "alert-octagon",
  third_party: "users",
  personal_accident: "heart",
};

function HotlineRow(): ReactElement {
  const { t } = useTranslation("policies");
  const { assistancePhone } = useAdapters().settings;
  return (
    <CallAction phone={assistancePhone}>
      {(startCall) => (
        <Row
          icon="phone"
          tone="danger"
          title={t("detail.hotline")}
          detail={formatPhone(assistancePhone)}
          onPress={startCall}
        />
      )}
    </CallAction>
  );
}

function CoverageSections({
  period: { coverage, sumInsured, deductible, extensions },
}: {
  period: Period;
}): ReactElement {
  const { t } = useTranslation("policies");
  const { formatMoney } = useFormat();
  return (
    <>
      <Section title={t("detail.coverage")}>
        <RowGroup>
          <Row
            icon="shield"
            tone="success"
            title={t(`coverages.${coverage}.name`)}
            detail={t(`coverages.${coverage}.description`)}
          />
          <Row icon="car" title={formatMoney(sumInsured)} detail={t("detail.sumInsured")} />
          <Row icon="credit-card" tone="warning" title={formatMoney(deductible)} detail={t("detail.deductible")} />
        </RowGroup>
      </Section>
      <Section title={t("detail.extensions")}>
        <RowGroup>
          {extensions.map((extension) => (
            <Row
              key={extension}
              icon={EXTENSION_ICONS[extension]}
              tone="accent"
              title={t(`extensions.${extension}`)}
              trailing={<Icon name="check" size={18} tone="success" />}
            />
          ))}
          {extensions.length === 0 && (
            <Row icon="minus" tone="neutral" title={t("detail.noExtensions")} detail={t("detail.noExtensionsHint")} />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

function PolicyContent({ policy }: { policy: Policy }): ReactElement {
  const { t } = useTranslation("policies");
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const today = getLocalDate(useNow());
  const { status, period } = summarizePolicyStatus(policy, today);
  const otherPeriods = policy.periods.filter(({ id }) => id !== period.id).reverse();

  return (
    <>
      <PolicyCard {...{ policy, status, period }} />
      <OfflineBanner message={t("detail.offline")} />
      {(status === "expiring" || status === "expired") && (
        <Banner
          tone="warning"
          icon="clock"
          message={t(`detail.${status}`, { date: formatDate(period.endDate) })}
          action={{ label: t("list.getQuote"), onPress: () => navigation.navigate("QuoteRequest") }}
        />
      )}
      <RowGroup>
        <HotlineRow />
      </RowGroup>
      <CoverageSections period={period} />
      {otherPeriods.length > 0 && (
        <Section title={t("detail.otherPeriods")}>
          <RowGroup>
            {otherPeriods.map(({ id, startDate, endDate, coverage }) => (
              <Row
                key={id}
                title={t("card.period", { from: formatDate(startDate), until: formatDate(endDate) })}
                detail={t(`coverages.${coverage}.name`)}
                trailing={
                  startDate > today ? (
                    <Badge label={t("statuses.upcoming")} tone="primary" />
                  ) : (
                    <Badge label={t("statuses.expired")} />
                  )
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function PolicyDetailScreen({ navigation, route }: ScreenProps<"PolicyDetail">): ReactElement {
  const { t } = useTranslation("policies");
  const query = usePolicies();
  const policy = query.data?.find(({ id }) => id === route.params.policyId);

  return (
    <Screen
      title={t("detail.title")}
      footer={
        policy && (
          <Button label={t("detail.reportClaim")} icon="camera" onPress={() => navigation.navigate("ClaimStart")} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<PolicyDetailSkeleton />}>
        {() =>
          policy ? (
            <PolicyContent policy={policy} />
          ) : (
            <EmptyState
              icon="shield-off"
              tone="neutral"
              title={t("detail.unlinkedTitle")}
              message={t("detail.unlinkedMessage")}
              action={{ label: t("link.title"), icon: "link", onPress: () => navigation.replace("PolicyLink") }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
