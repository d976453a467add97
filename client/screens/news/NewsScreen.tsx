import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "@/components/Banner";
import { SegmentedControl } from "@/components/Choices";
import { ListScreen } from "@/components/ListScreen";
import { Stack } from "@/components/Stack";
import { EmptyState, QueryPlaceholder, SkeletonBlock } from "@/components/States";
import { useArticles, type ArticleFeed } from "@/hooks/queries/articles";
import { useNow } from "@/hooks/useNow";
import { getLocalDate } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { ArticleCard } from "./ArticleCard";

const FEEDS: ArticleFeed[] = ["news", "events"];
const SKELETON_CARD_HEIGHT = 280;

export function NewsScreen({ navigation }: ScreenProps<"News">): ReactElement {
  const { t } = useTranslation(["news", "common"]);
  const [feed, setFeed] = useState<ArticleFeed>("news");
  const { query, items } = useArticles(feed);
  const today = getLocalDate(useNow());

  const skeleton = (
    <Stack gap="md" accessible role="progressbar" aria-label={t("common:loading")}>
      <SkeletonBlock height={SKELETON_CARD_HEIGHT} />
      <SkeletonBlock height={SKELETON_CARD_HEIGHT} />
    </Stack>
  );

  return (
    <ListScreen
      title={t("title")}
      layout="cards"
      items={items ?? []}
      pager={query}
      onRefresh={query.refetch}
      header={
        <>
          <SegmentedControl<ArticleFeed>
            choices={FEEDS.map((value) => ({ value, label: t(`${value}.tab`) }))}
            value={feed}
            onChange={setFeed}
          />
          {items && <OfflineBanner />}
        </>
      }
      renderItem={(article) => (
        <ArticleCard
          article={article}
          today={today}
          onPress={() => navigation.navigate("Article", { articleId: article.id })}
        />
      )}
      placeholder={
        items ? (
          <EmptyState
            icon={feed === "news" ? "book-open" : "calendar"}
            tone="accent"
            title={t(`${feed}.emptyTitle`)}
            message={t(`${feed}.emptyMessage`)}
            action={{ label: t("refresh"), icon: "refresh-cw", onPress: query.refetch }}
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )
      }
    />
  );
}
