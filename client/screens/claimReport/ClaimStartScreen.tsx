import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CallAssistanceButton } from "@/components/CallButton";
import { Card, Section } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Inline, Stack } from "@/components/Stack";
import { EmptyState, Skeleton } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useNoticeDayCount } from "@/hooks/queries/claimSettings";
import { useClaimDraftStore, useUnsentClaims } from "@/hooks/useClaimDrafts";
import type { ScreenProps } from "@/navigation/types";
import { UnsentClaimRow } from "./UnsentClaimRow";
import { useStartDraft } from "./useStartDraft";

function ReportFacts(): ReactElement {
  const { t } = useTranslation("claimReport");
  const noticeDayCount = useNoticeDayCount();
  const facts = [
    { icon: "zap", text: t("start.priorityFact") },
    { icon: "wifi-off", text: t("start.offlineFact") },
    { icon: "clock", text: noticeDayCount && t("start.noticeFact", { count: noticeDayCount }) },
  ] as const;
  return (
    <Section title={t("start.facts")}>
      <Card>
        {facts
          .filter(({ text }) => text)
          .map(({ icon, text }) => (
            <Inline key={icon} gap="md">
              <Icon name={icon} size={18} tone="primary" />
              <Stack isFlexible>
                <AppText variant="small">{text}</AppText>
              </Stack>
            </Inline>
          ))}
      </Card>
    </Section>
  );
}

export function ClaimStartScreen({ navigation }: ScreenProps<"ClaimStart">): ReactElement {
  const { t } = useTranslation(["claimReport", "common"]);
  const { loadState, loadDrafts } = useClaimDraftStore((state) => ({
    loadState: state.loadState,
    loadDrafts: state.loadDrafts,
  }));
  const drafts = useUnsentClaims();
  const startDraft = useStartDraft();

  if (loadState !== "loaded") {
    return (
      <Screen title={t("title")} footer={<CallAssistanceButton />}>
        {loadState === "loading" ? (
          <Skeleton hasSummary rowCount={1} />
        ) : (
          <EmptyState
            icon="hard-drive"
            tone="danger"
            title={t("common:errorTitle")}
            message={t("start.loadFailed")}
            action={{ label: t("common:retry"), onPress: loadDrafts }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t("title")}>
      {drafts.length > 0 && (
        <RowGroup>
          {drafts.map((draft) => (
            <UnsentClaimRow
              key={draft.id}
              draft={draft}
              onPress={() => navigation.replace("ClaimReport", { draftId: draft.id })}
            />
          ))}
        </RowGroup>
      )}
      <SummaryCard>
        <SummaryLabel>{t(drafts.length > 0 ? "start.anotherLabel" : "start.label")}</SummaryLabel>
        <SummaryTitle role="heading">{t("start.heading")}</SummaryTitle>
        <SummaryBody>{t("start.message")}</SummaryBody>
        <Button
          label={t("start.justHappened")}
          icon="alert-triangle"
          variant="onSummary"
          onPress={() => navigation.replace("ClaimScene")}
        />
      </SummaryCard>
      <RowGroup>
        <Row
          icon="calendar"
          title={t("start.earlier")}
          detail={t("start.earlierDetail")}
          onPress={() => startDraft()}
        />
      </RowGroup>
      <OfflineBanner message={t("start.offline")} />
      <ReportFacts />
    </Screen>
  );
}
