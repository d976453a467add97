import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/Icon";
import { Photo } from "@/components/Photo";
import { Inline, Stack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/constants/theme";
import type { InboxMessage } from "@/hooks/queries/inbox";
import { useFormat } from "@/hooks/useFormat";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTheme } from "@/hooks/useTheme";

const THUMBNAIL_SIZE = 48;

export function MessageRow({ message, onPress }: { message: InboxMessage; onPress(): void }): ReactElement {
  const { t } = useTranslation("inbox");
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const titleLineCount = useHasLargeText() ? 4 : 2;
  const { title, body, imageId, isRead } = message;
  const date = formatDate(message.publishedAt, "short");

  return (
    <Touchable label={[...(isRead ? [] : [t("unread")]), title, date].join(", ")} onPress={onPress} style={styles.row}>
      {imageId ? (
        <Photo photo={imageId} label="" style={styles.thumbnail} />
      ) : (
        <IconTile name="mail" tone={isRead ? "neutral" : "primary"} size={THUMBNAIL_SIZE} />
      )}
      <Stack gap="xs" isFlexible>
        <Inline align="baseline">
          <AppText variant={isRead ? "body" : "bodyStrong"} numberOfLines={titleLineCount} style={styles.text}>
            {title}
          </AppText>
          <AppText variant="caption" tone={isRead ? "neutral" : "primary"}>
            {date}
          </AppText>
        </Inline>
        <Inline>
          <AppText variant="caption" tone="neutral" numberOfLines={2} style={styles.text}>
            {body.replace(/\s+/g, " ")}
          </AppText>
          {!isRead && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
        </Inline>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.lg },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  text: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
});
