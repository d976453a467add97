import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { CallAssistanceButton } from "@/components/CallButton";
import { Screen } from "@/components/Screen";
import { EmptyState, QueryPlaceholder, Skeleton } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useClaim } from "@/hooks/queries/claims";
import { useBookSurvey } from "@/hooks/queries/surveySlots";
import { useFormat } from "@/hooks/useFormat";
import { useToast } from "@/hooks/useToast";
import { hasErrorCode } from "@/lib/api/errors";
import type { SurveyChoice } from "@/lib/domain/claimDraft";
import { playSuccessHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/navigation/types";
import { SlotPicker } from "./SlotPicker";

export function SurveyBookingScreen({ navigation, route }: ScreenProps<"SurveyBooking">): ReactElement {
  const { claimId } = route.params;
  const { t } = useTranslation("claimReport");
  const { formatDateTime } = useFormat();
  const showToast = useToast();
  const claimQuery = useClaim(claimId);
  const { mutate: bookSurvey, isPending } = useBookSurvey(claimId);
  const [choice, setChoice] = useState<SurveyChoice>();
  const claim = claimQuery.data;
  const survey = claim?.survey;
  const title = t(survey ? "booking.rescheduleTitle" : "booking.bookTitle");
  const formatStart = ({ start, location }: Omit<SurveyChoice, "slotId">): string =>
    formatDateTime(start, "weekday", location.timeZone);

  if (!claim) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={claimQuery} skeleton={<Skeleton hasSummary rowCount={3} />} />
      </Screen>
    );
  }
  if (!claim.canBookSurvey) {
    return (
      <Screen title={title} footer={<CallAssistanceButton />}>
        <EmptyState
          icon="lock"
          tone="warning"
          title={t("booking.lockedTitle")}
          message={t("booking.lockedMessage")}
          action={{
            label: t("booking.messageUs"),
            icon: "message-circle",
            onPress: () => navigation.replace("ClaimMessages", { claimId }),
          }}
        />
      </Screen>
    );
  }

  function confirmChoice(): void {
    if (!choice) return;
    bookSurvey(choice.slotId, {
      onSuccess() {
        playSuccessHaptic();
        showToast({ message: t("booking.booked", { time: formatStart(choice) }) });
        navigation.goBack();
      },
      onError: (error) => hasErrorCode(error, "slot_unavailable") && setChoice(undefined),
    });
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={choice ? t("booking.confirm", { time: formatStart(choice) }) : t("booking.chooseTime")}
          isDisabled={!choice}
          isBusy={isPending}
          onPress={confirmChoice}
        />
      }
    >
      <SummaryCard>
        <SummaryLabel>{survey ? t("booking.current") : claim.claimNumber}</SummaryLabel>
        <SummaryTitle>{survey ? formatStart(survey) : t("survey.heading")}</SummaryTitle>
        <SummaryBody>
          {survey ? t("booking.keptMessage", { location: survey.location.name }) : t("survey.message")}
        </SummaryBody>
      </SummaryCard>
      <SlotPicker
        origin={{ claimId }}
        initialLocationId={survey?.location.id}
        unavailableMessage={t("booking.tryLater")}
        value={choice}
        onChange={setChoice}
      />
    </Screen>
  );
}
