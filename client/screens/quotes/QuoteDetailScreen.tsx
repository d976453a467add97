import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { NotificationPermissionBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card, Section } from "@/components/Card";
import { ProgressSegments } from "@/components/ProgressSegments";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { QueryContent, Skeleton } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { getVehicleName } from "@/components/VehicleSheet";
import { useQuote, type Quote } from "@/hooks/queries/quotes";
import { useFormat } from "@/hooks/useFormat";
import { getQuoteStage } from "@/lib/domain/quote";
import { formatPhone } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { OfferActions } from "./OfferActions";

const OPEN_STATES: Quote["state"][] = ["sent", "in_review", "offered"];

function QuoteSummary({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation("quotes");
  const { formatDate, formatMoney } = useFormat();
  const stage = getQuoteStage(quote);
  const stageLabel = t(`stages.${stage}.label`);
  const openOffer = quote.state === "offered" ? quote.premiumOffer : null;

  return (
    <SummaryCard>
      {openOffer === null ? (
        <Stack gap="xs">
          <SummaryLabel>{t("detail.requestedOn", { date: formatDate(quote.createdAt) })}</SummaryLabel>
          <SummaryTitle>{stageLabel}</SummaryTitle>
        </Stack>
      ) : (
        <Stack>
          <SummaryLabel>{stageLabel}</SummaryLabel>
          <SummaryTitle variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(openOffer)}
          </SummaryTitle>
          <SummaryBody variant="smallStrong">{t("detail.yearlyPremium")}</SummaryBody>
        </Stack>
      )}
      <SummaryBody aria-live="polite">{t(`stages.${stage}.message`, { phone: formatPhone(quote.phone) })}</SummaryBody>
      {quote.state !== "closed" && (
        <ProgressSegments
          isOnSummary
          label={stageLabel}
          segmentCount={OPEN_STATES.length}
          progress={OPEN_STATES.indexOf(quote.state) + 1}
        />
      )}
    </SummaryCard>
  );
}

function QuoteContent({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation(["quotes", "policies"]);
  const { formatMoney } = useFormat();
  const { estimate, premiumOffer, coverage } = quote;

  return (
    <>
      <QuoteSummary quote={quote} />
      <OfflineBanner />
      {quote.state !== "closed" && premiumOffer === null && (
        <NotificationPermissionBanner message={t("detail.notifications")} />
      )}
      {quote.staffNote && (
        <Section title={t("detail.note")}>
          <Card>
            <AppText variant="small" selectable>
              {quote.staffNote}
            </AppText>
          </Card>
        </Section>
      )}
      <Section title={t("detail.request")}>
        <RowGroup>
          <Row icon="car" title={`${getVehicleName(quote)} ${quote.year}`} detail={quote.plate} />
          <Row
            icon="shield"
            tone="success"
            title={t(`policies:coverages.${coverage}.name`)}
            detail={t("detail.insuredFor", { amount: formatMoney(quote.sumInsured) })}
          />
          {quote.state === "closed" && premiumOffer !== null && (
            <Row
              icon="tag"
              tone="neutral"
              title={t("perYear", { amount: formatMoney(premiumOffer) })}
              detail={t("detail.lastOffer")}
            />
          )}
          <Row
            icon="bar-chart-2"
            tone="accent"
            title={t("estimate.range", { min: formatMoney(estimate.min), max: formatMoney(estimate.max) })}
            detail={t("detail.estimate")}
          />
          <Row icon="map-pin" tone="warning" title={quote.city} detail={formatPhone(quote.phone)} />
        </RowGroup>
      </Section>
    </>
  );
}

export function QuoteDetailScreen({ navigation, route }: ScreenProps<"QuoteDetail">): ReactElement {
  const { t } = useTranslation("quotes");
  const query = useQuote(route.params.quoteId);

  function renderFooter(quote: Quote): ReactElement {
    if (quote.state === "offered") return <OfferActions quote={quote} />;
    if (quote.state === "closed") {
      return (
        <Button
          label={t("detail.requestAgain")}
          variant="secondary"
          onPress={() => navigation.replace("QuoteRequest")}
        />
      );
    }
    return <Button label={t("list.title")} variant="secondary" onPress={() => navigation.popTo("QuoteList")} />;
  }

  return (
    <Screen title={t("detail.title")} footer={query.data && renderFooter(query.data)} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<Skeleton hasSummary />}>
        {(quote) => <QuoteContent quote={quote} />}
      </QueryContent>
    </Screen>
  );
}
