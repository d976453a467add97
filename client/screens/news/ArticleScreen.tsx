import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PublishedContent } from "@/components/PublishedContent";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { useArticle } from "@/hooks/queries/articles";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { getLocalDate } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { EventBadge } from "./EventBadge";

export function ArticleScreen({ route }: ScreenProps<"Article">): ReactElement {
  const { t } = useTranslation("news");
  const { formatDate } = useFormat();
  const today = getLocalDate(useNow());
  const query = useArticle(route.params.articleId);
  const { eventDate, venue, city } = query.data ?? {};

  return (
    <Screen title={t(eventDate ? "events.detailTitle" : "news.tab")}>
      <PublishedContent query={query}>
        {eventDate && venue && city && (
          <RowGroup>
            <Row
              icon="calendar"
              tone="accent"
              title={formatDate(eventDate)}
              trailing={<EventBadge eventDate={eventDate} today={today} />}
            />
            <Row icon="map-pin" tone="warning" title={venue} detail={city} />
          </RowGroup>
        )}
      </PublishedContent>
    </Screen>
  );
}
