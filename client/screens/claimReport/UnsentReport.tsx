import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, NotificationPermissionBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ProgressSegments } from "@/components/ProgressSegments";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useClaimDraftStore, useClaimReporting } from "@/hooks/useClaimDrafts";
import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ClaimDraft } from "@/lib/domain/claimDraft";
import { useClaimNotice } from "./useClaimNotice";

export function UnsentReport({ draft }: { draft: ClaimDraft }): ReactElement {
  const { t } = useTranslation(["claimReport", "common"]);
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const notice = useClaimNotice(draft);
  const { store, outbox } = useClaimReporting();
  const sendErrorCode = useClaimDraftStore((state) => state.sendErrorCode);
  const hasSaveFailed = useClaimDraftStore((state) => state.hasSaveFailed);
  const uploadFraction = useClaimDraftStore(({ activeUpload }) =>
    activeUpload && draft.photos.some(({ id }) => id === activeUpload.photoId) ? activeUpload.fraction : 0,
  );

  const isSending = isOnline && !sendErrorCode;
  const photoCount = draft.photos.length;
  const uploadedCount = draft.photos.filter(({ uploadState }) => uploadState === "uploaded").length;
  const photoProgress = t("outbox.photoProgress", { uploadedCount, count: photoCount });

  function reopenDraft(): void {
    const { drafts, updateDraft } = store.getState();
    // The outbox can post the report between the last render and this tap.
    if (drafts.some(({ id, state }) => id === draft.id && state === "queued"))
      void updateDraft(draft.id, { state: "editing" });
  }

  return (
    <Screen
      title={t("title")}
      footer={
        <>
          {isOnline && sendErrorCode && <Button label={t("outbox.retry")} icon="refresh-cw" onPress={outbox.flush} />}
          <Button
            label={t("outbox.backToHome")}
            variant="surface"
            onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }))}
          />
        </>
      }
    >
      <SummaryCard>
        <SummaryLabel>{t(isSending ? "outbox.sending" : "outbox.waiting")}</SummaryLabel>
        <SummaryTitle role="heading" aria-live="polite">
          {t("outbox.notSent")}
        </SummaryTitle>
        <SummaryBody>{t(isSending ? "outbox.sendingMessage" : "outbox.waitingMessage")}</SummaryBody>
        <ProgressSegments
          isOnSummary
          label={photoProgress}
          segmentCount={photoCount + 1}
          progress={uploadedCount + uploadFraction}
        />
      </SummaryCard>
      {hasSaveFailed && <Banner tone="danger" icon="hard-drive" message={t("wizard.saveFailed")} />}
      {isOnline && sendErrorCode && <Banner tone="warning" icon="cloud-off" message={getErrorText(sendErrorCode)} />}
      <RowGroup>
        <Row
          icon="image"
          tone={uploadedCount === photoCount ? "success" : "primary"}
          title={photoProgress}
          detail={t("outbox.photoDetail")}
        />
        {notice && <Row icon="clock" tone="warning" title={notice.label} detail={t("notice.lateAccepted")} />}
        {draft.state === "queued" && (
          <Row
            icon="edit-3"
            tone="neutral"
            title={t("outbox.edit")}
            detail={t("outbox.editDetail")}
            onPress={reopenDraft}
          />
        )}
      </RowGroup>
      {!isSending && <NotificationPermissionBanner message={t("outbox.notifications")} />}
    </Screen>
  );
}
