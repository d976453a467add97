import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Badge, PlateBadge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon, IconTile } from "@/components/Icon";
import { ListScreen } from "@/components/ListScreen";
import { Inline, Stack } from "@/components/Stack";
import { EmptyState, QueryPlaceholder } from "@/components/States";
import { Touchable } from "@/components/Touchable";
import { useClaims, type ClaimSummary } from "@/hooks/queries/claims";
import type { ScreenProps } from "@/navigation/types";
import { ClaimDraftCard } from "@/screens/home/ClaimDraftCard";
import { ClaimProgress } from "./ClaimProgress";
import { ClaimListSkeleton } from "./ClaimSkeletons";
import { useClaimHeadline } from "./useClaimHeadline";

function ClaimCard({ claim }: { claim: ClaimSummary }): ReactElement {
  const { t } = useTranslation("claims");
  const navigation = useNavigation();
  const { icon, tone, title, actorLabel, incidentText, scheduleText } = useClaimHeadline(claim);
  const unreadText = claim.unreadMessageCount > 0 && t("messages.unread", { count: claim.unreadMessageCount });

  return (
    <Touchable
      label={[claim.claimNumber, title, incidentText, actorLabel, scheduleText, unreadText].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("ClaimDetail", { claimId: claim.id })}
    >
      <Card>
        <Inline justify="space-between" isWrapping>
          <AppText variant="overline" tone="neutral">
            {claim.claimNumber}
          </AppText>
          <PlateBadge plate={claim.plate} />
        </Inline>
        <Inline gap="md">
          <IconTile name={icon} tone={tone} size={44} />
          <Stack isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="neutral">
              {incidentText}
            </AppText>
          </Stack>
          <Icon name="chevron-right" size={18} tone="neutral" />
        </Inline>
        {claim.status !== "closed" && <ClaimProgress status={claim.status} />}
        {(actorLabel || unreadText) && (
          <Inline isWrapping>
            {actorLabel && <Badge label={actorLabel} tone={claim.nextActor === "driver" ? "accent" : "neutral"} />}
            {scheduleText && <Badge label={scheduleText} icon="calendar" />}
            {unreadText && <Badge label={unreadText} icon="message-circle" tone="primary" />}
          </Inline>
        )}
      </Card>
    </Touchable>
  );
}

export function ClaimListScreen({ navigation }: ScreenProps<"ClaimList">): ReactElement {
  const { t } = useTranslation("claims");
  const query = useClaims();
  const claims = query.data;
  const reportAction = {
    label: t("list.report"),
    icon: "camera",
    onPress: () => navigation.navigate("ClaimStart"),
  } as const;

  return (
    <ListScreen
      title={t("list.title")}
      layout="cards"
      items={claims ?? []}
      renderItem={(claim) => <ClaimCard claim={claim} />}
      pager={query}
      onRefresh={query.refetch}
      header={
        <>
          {claims && <OfflineBanner />}
          <ClaimDraftCard />
        </>
      }
      placeholder={
        claims ? (
          <EmptyState
            icon="shield"
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
            action={reportAction}
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={<ClaimListSkeleton />} />
        )
      }
      footer={claims?.length !== 0 && <Button {...reportAction} />}
    />
  );
}
