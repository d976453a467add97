import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Banner, NotificationPermissionBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { fixedColors, spacing } from "@/constants/theme";
import type { SentClaim } from "@/lib/stores/claimDrafts";
import { SurveyRow } from "./SurveyRow";

export function SentReport({ receipt, isSlotLost }: SentClaim): ReactElement {
  const { t } = useTranslation("claimReport");
  const navigation = useNavigation();
  const { id: claimId, claimNumber, survey, viaApp } = receipt;
  const openClaim = (): void => navigation.dispatch(StackActions.replace("ClaimDetail", { claimId }));

  function openBooking(): void {
    openClaim();
    navigation.navigate("SurveyBooking", { claimId });
  }

  return (
    <Screen
      title={t("sent.title")}
      footer={
        <>
          {!survey && <Button label={t("booking.bookTitle")} icon="calendar" onPress={openBooking} />}
          <Button label={t("sent.viewClaim")} variant={survey ? "primary" : "surface"} onPress={openClaim} />
        </>
      }
    >
      <SummaryCard style={{ alignItems: "center", paddingVertical: spacing.xxl }}>
        <Icon name="check-circle" size={48} color={fixedColors.summaryLabel} />
        <SummaryBody variant="bodyMedium" role="heading" aria-live="polite" isCentered>
          {t("sent.heading")}
        </SummaryBody>
        <Stack gap="xs" align="center">
          <SummaryLabel>{t("sent.claimNumber")}</SummaryLabel>
          <SummaryTitle selectable isCentered>
            {claimNumber}
          </SummaryTitle>
        </Stack>
        {viaApp && <Badge icon="zap" label={t("sent.priority")} color={fixedColors.summaryHighlight} />}
      </SummaryCard>
      {isSlotLost && <Banner tone="warning" icon="calendar" message={t("sent.slotLost")} />}
      <Section title={t(survey ? "sent.surveyBooked" : "sent.nextStep")}>
        <RowGroup>
          {survey ? (
            <SurveyRow survey={survey} />
          ) : (
            <Row icon="calendar" tone="warning" title={t("sent.bookTitle")} detail={t("sent.bookDetail")} />
          )}
          <Row icon="file-text" tone="accent" title={t("sent.documentsTitle")} detail={t("sent.documentsDetail")} />
        </RowGroup>
      </Section>
      <NotificationPermissionBanner message={t("sent.notifications")} />
      <AppText variant="caption" tone="neutral" isCentered>
        {t("start.priorityFact")}
      </AppText>
    </Screen>
  );
}
