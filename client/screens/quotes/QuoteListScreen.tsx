import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { ListScreen } from "@/components/ListScreen";
import { Row } from "@/components/Row";
import { Inline } from "@/components/Stack";
import { EmptyState, QueryPlaceholder } from "@/components/States";
import { getVehicleName } from "@/components/VehicleSheet";
import { spacing, type Tone } from "@/constants/theme";
import { useQuotes, type Quote } from "@/hooks/queries/quotes";
import { useFormat } from "@/hooks/useFormat";
import { getQuoteStage, type QuoteStage } from "@/lib/domain/quote";
import type { ScreenProps } from "@/navigation/types";

const STAGE_STYLES: Record<QuoteStage, { icon: IconName; tone: Tone }> = {
  sent: { icon: "send", tone: "primary" },
  in_review: { icon: "search", tone: "warning" },
  offered: { icon: "tag", tone: "success" },
  contact_requested: { icon: "phone-incoming", tone: "accent" },
  declined: { icon: "x", tone: "neutral" },
  closed: { icon: "archive", tone: "neutral" },
};

function QuoteRow({ quote, onPress }: { quote: Quote; onPress(): void }): ReactElement {
  const { t } = useTranslation(["quotes", "policies"]);
  const { formatDate, formatMoney } = useFormat();
  const stage = getQuoteStage(quote);
  const title = getVehicleName(quote);
  const detail = `${t(`policies:coverages.${quote.coverage}.name`)} · ${formatDate(quote.createdAt)}`;
  const stageLabel = t(`stages.${stage}.label`);
  const offer = quote.premiumOffer === null ? null : t("perYear", { amount: formatMoney(quote.premiumOffer) });

  return (
    <Row
      {...STAGE_STYLES[stage]}
      {...{ title, detail, onPress }}
      label={[title, stageLabel, offer, detail].filter(Boolean).join(", ")}
    >
      <Inline isWrapping style={{ paddingTop: spacing.sm }}>
        <Badge label={stageLabel} tone={STAGE_STYLES[stage].tone} />
        {offer && (
          <AppText variant="smallStrong" tone={quote.state === "closed" ? "neutral" : undefined}>
            {offer}
          </AppText>
        )}
      </Inline>
    </Row>
  );
}

export function QuoteListScreen({ navigation }: ScreenProps<"QuoteList">): ReactElement {
  const { t } = useTranslation("quotes");
  const query = useQuotes();
  const quotes = query.data ?? [];
  const requestAction = {
    label: t("request.title"),
    icon: "plus",
    onPress: () => navigation.navigate("QuoteRequest"),
  } as const;

  return (
    <ListScreen
      title={t("list.title")}
      items={quotes}
      renderItem={(quote) => (
        <QuoteRow quote={quote} onPress={() => navigation.navigate("QuoteDetail", { quoteId: quote.id })} />
      )}
      header={query.data && <OfflineBanner />}
      footer={quotes.length > 0 && <Button {...requestAction} />}
      pager={query}
      onRefresh={query.refetch}
      placeholder={
        query.data ? (
          <EmptyState
            icon="tag"
            tone="accent"
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
            action={requestAction}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}
