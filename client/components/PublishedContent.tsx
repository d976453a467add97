import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { hasErrorCode } from "@/lib/api/errors";
import { AppText } from "./AppText";
import { OfflineBanner } from "./Banner";
import { Card } from "./Card";
import { Photo } from "./Photo";
import { Stack } from "./Stack";
import { EmptyState, QueryPlaceholder, Skeleton, type QueryState } from "./States";

export const CONTENT_IMAGE_ASPECT_RATIO = 16 / 9;

interface PublishedContentProps {
  query: QueryState & { data?: { title: string; body: string; imageId: string | null; publishedAt: string } };
  /** Shown between the title and the body. */
  children?: ReactNode;
}

/** The detail view of an inbox message, a news item or an event. */
export function PublishedContent({ query, children }: PublishedContentProps): ReactElement {
  const { t } = useTranslation(["news", "common"]);
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  if (hasErrorCode(query.error, "not_found")) {
    return (
      <EmptyState
        icon="clock"
        tone="neutral"
        title={t("unavailable.title")}
        message={t("unavailable.message")}
        action={{ label: t("common:back"), onPress: navigation.goBack }}
      />
    );
  }
  if (!query.data) return <QueryPlaceholder query={query} skeleton={<Skeleton hasSummary rowCount={2} />} />;

  const { title, body, imageId, publishedAt } = query.data;
  return (
    <>
      <OfflineBanner />
      {imageId && <Photo photo={imageId} size="full" label={t("imageLabel", { title })} style={styles.image} />}
      <Stack gap="xs" style={styles.heading}>
        <AppText variant="heading" role="heading" selectable>
          {title}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {t("publishedOn", { date: formatDate(publishedAt) })}
        </AppText>
      </Stack>
      {children}
      <Card>
        <AppText selectable>{body}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", aspectRatio: CONTENT_IMAGE_ASPECT_RATIO, borderRadius: radii.summary },
  heading: { padding: spacing.xs },
});
