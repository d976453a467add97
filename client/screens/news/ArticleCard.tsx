import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Photo } from "@/components/Photo";
import { CONTENT_IMAGE_ASPECT_RATIO } from "@/components/PublishedContent";
import { Inline, Stack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/constants/theme";
import type { Article } from "@/hooks/queries/articles";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { EventBadge } from "./EventBadge";

interface ArticleCardProps {
  article: Article;
  today: string;
  onPress(): void;
}

export function ArticleCard({ article, today, onPress }: ArticleCardProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { title, body, imageId, eventDate, venue, city } = article;
  const date = formatDate(eventDate ?? article.publishedAt);
  const eventLocation = [venue, city].filter(Boolean).join(", ");

  return (
    <Touchable
      label={[title, date, eventLocation].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      {/* The detail view shows the same file, which is then cached for offline reading. */}
      {imageId && <Photo photo={imageId} size="full" label="" style={styles.image} />}
      <Stack gap="xs" style={styles.text}>
        <Inline justify="space-between" isWrapping>
          <AppText variant="overline" tone={eventDate && eventDate < today ? "neutral" : "accent"}>
            {date}
          </AppText>
          {eventDate && <EventBadge eventDate={eventDate} today={today} />}
        </Inline>
        <AppText variant="subheading" numberOfLines={3}>
          {title}
        </AppText>
        <Inline gap="xs">
          {eventDate && <Icon name="map-pin" size={14} tone="neutral" />}
          <AppText variant="small" tone="neutral" numberOfLines={2} style={styles.summary}>
            {eventDate ? eventLocation : body.replace(/\s+/g, " ")}
          </AppText>
        </Inline>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.summary, overflow: "hidden" },
  image: { width: "100%", aspectRatio: CONTENT_IMAGE_ASPECT_RATIO },
  text: { padding: spacing.lg },
  summary: { flex: 1 },
});
