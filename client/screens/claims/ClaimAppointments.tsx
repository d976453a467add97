import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/Button";
import { CallAction } from "@/components/CallButton";
import { Row, RowGroup } from "@/components/Row";
import type { ClaimDetail } from "@/hooks/queries/claims";
import { useFormat } from "@/hooks/useFormat";
import { useMapApp } from "@/hooks/useMapApp";
import type { Schemas } from "@/lib/api/types";

type InsurerLocation = Schemas["InsurerLocation"];

function DirectionsRow({ location }: { location: InsurerLocation }): ReactElement {
  const { t } = useTranslation("claims");
  const { openDirections } = useMapApp();
  return (
    <Row
      icon="navigation"
      tone="success"
      title={t("directions")}
      detail={location.address}
      onPress={() => openDirections(location)}
    />
  );
}

function CallLocationButton({ location: { name, phone } }: { location: InsurerLocation }): ReactElement | null {
  const { t } = useTranslation("claims");
  if (!phone) return null;
  return (
    <CallAction phone={phone}>
      {(startCall) => (
        <IconButton label={t("repair.call", { name })} icon="phone" variant="tinted" onPress={startCall} />
      )}
    </CallAction>
  );
}

function WorkshopRow({ claim, workshop }: { claim: ClaimDetail; workshop: InsurerLocation }): ReactElement {
  const { t } = useTranslation("claims");
  const { formatDate } = useFormat();
  const estimateText = claim.repairEta
    ? t("repair.estimate", { date: formatDate(claim.repairEta, "weekday") })
    : t("repair.noEstimate");
  return (
    <Row
      icon="tool"
      tone="warning"
      title={workshop.name}
      detail={claim.status === "in_repair" ? estimateText : t("repair.finished")}
      trailing={<CallLocationButton location={workshop} />}
    />
  );
}

function SurveyRow({
  claim,
  survey,
}: {
  claim: ClaimDetail;
  survey: NonNullable<ClaimDetail["survey"]>;
}): ReactElement {
  const { t } = useTranslation(["claims", "common"]);
  const { formatDateTime } = useFormat();
  const { start, location } = survey;
  const isScheduled = claim.status === "survey_scheduled";
  const isDone = claim.events.some(({ status }) => status === "surveyed");
  return (
    <Row
      icon="calendar"
      title={t("survey.title", { location: location.name })}
      detail={formatDateTime(start, "weekday", location.timeZone)}
      trailing={
        isScheduled ? (
          <CallLocationButton location={location} />
        ) : (
          isDone && <Badge label={t("common:done")} tone="success" />
        )
      }
    />
  );
}

/** The workshop, the survey and the ways to change or ask about them. */
export function ClaimAppointments({ claim }: { claim: ClaimDetail }): ReactElement {
  const { t } = useTranslation("claims");
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const { id: claimId, workshop, survey, rescheduleDeadline, canBookSurvey, unreadMessageCount } = claim;
  const openMessages = (): void => navigation.navigate("ClaimMessages", { claimId });

  return (
    <RowGroup>
      {unreadMessageCount > 0 && (
        <Row
          icon="message-circle"
          tone="accent"
          title={t("messages.unread", { count: unreadMessageCount })}
          onPress={openMessages}
        />
      )}
      {workshop && <WorkshopRow claim={claim} workshop={workshop} />}
      {workshop && claim.status !== "closed" && <DirectionsRow location={workshop} />}
      {survey && <SurveyRow claim={claim} survey={survey} />}
      {survey && claim.status === "survey_scheduled" && <DirectionsRow location={survey.location} />}
      {rescheduleDeadline && canBookSurvey && (
        <Row
          icon="clock"
          title={t("survey.reschedule")}
          detail={t("survey.deadline", {
            time: formatDateTime(rescheduleDeadline, "short", survey?.location.timeZone),
          })}
          onPress={() => navigation.navigate("SurveyBooking", { claimId })}
        />
      )}
      {rescheduleDeadline && !canBookSurvey && (
        <Row icon="clock" title={t("survey.tooLate")} detail={t("survey.tooLateDetail")} onPress={openMessages} />
      )}
      {unreadMessageCount === 0 && !workshop && !survey && !claim.rejectionReason && (
        <Row icon="message-circle" title={t("messages.detail")} onPress={openMessages} />
      )}
    </RowGroup>
  );
}
