import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/components/Badge";
import { Banner, NotificationPermissionBanner, OfflineBanner } from "@/components/Banner";
import { IconButton } from "@/components/Button";
import { SectionLabel } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { QueryContent } from "@/components/States";
import { useClaim, type ClaimDetail } from "@/hooks/queries/claims";
import type { ScreenProps } from "@/navigation/types";
import { ClaimAppointments } from "./ClaimAppointments";
import { ClaimReportSection } from "./ClaimReportSection";
import { ClaimDetailSkeleton } from "./ClaimSkeletons";
import { ClaimStatusCard } from "./ClaimStatusCard";
import { ClaimTimeline } from "./ClaimTimeline";
import { DocumentChecklist } from "./DocumentChecklist";

function MessagesButton({ unreadCount, onPress }: { unreadCount: number; onPress(): void }): ReactElement {
  const { t } = useTranslation("claims");
  const unreadSuffix = unreadCount > 0 ? `, ${t("messages.unread", { count: unreadCount })}` : "";
  return (
    <View>
      <IconButton label={t("messages.title") + unreadSuffix} icon="message-circle" onPress={onPress} />
      <View aria-hidden style={styles.count}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

function ClaimSections({ claim }: { claim: ClaimDetail }): ReactElement {
  const { t } = useTranslation("claims");
  const areDocumentsDue = claim.nextAction === "send_documents" || claim.nextAction === "review_documents";
  return (
    <>
      <ClaimStatusCard claim={claim} />
      <OfflineBanner />
      {areDocumentsDue && (
        <>
          <DocumentChecklist claim={claim} />
          <SectionLabel title={t("details")} />
        </>
      )}
      <ClaimAppointments claim={claim} />
      {claim.events.some(({ status }) => status === "repair_done") && (
        <Banner tone="neutral" message={t("repair.terms")} />
      )}
      {claim.status !== "closed" && <NotificationPermissionBanner message={t("notificationsOff")} />}
      <ClaimTimeline claim={claim} />
      {!areDocumentsDue && <DocumentChecklist claim={claim} />}
      <ClaimReportSection claim={claim} />
    </>
  );
}

export function ClaimDetailScreen({ navigation, route }: ScreenProps<"ClaimDetail">): ReactElement {
  const { t } = useTranslation("claims");
  const { claimId } = route.params;
  const query = useClaim(claimId);

  return (
    <Screen
      title={query.data?.claimNumber ?? t("title")}
      contentKey={claimId}
      headerRight={
        <MessagesButton
          unreadCount={query.data?.unreadMessageCount ?? 0}
          onPress={() => navigation.navigate("ClaimMessages", { claimId })}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<ClaimDetailSkeleton />}>
        {(claim) => <ClaimSections claim={claim} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { position: "absolute", top: 0, right: 0, pointerEvents: "none" } });
