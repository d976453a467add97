import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Stack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/constants/theme";
import type { ClaimMessage } from "@/hooks/queries/claims";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import type { OutgoingMessage } from "./useMessageOutbox";

interface BubbleProps {
  body: string;
  /** Null for the driver's own message. */
  staffName: string | null;
  children: ReactNode;
}

function Bubble({ body, staffName, children }: BubbleProps): ReactElement {
  const { colors } = useTheme();
  const sideStyle = staffName
    ? { backgroundColor: colors.surface, borderBottomLeftRadius: spacing.xs }
    : { backgroundColor: colors.primary, borderBottomRightRadius: spacing.xs };
  return (
    <Stack gap="xs" align={staffName ? "flex-start" : "flex-end"}>
      <View style={[styles.bubble, sideStyle]}>
        {staffName && (
          <AppText variant="smallStrong" tone="primary">
            {staffName}
          </AppText>
        )}
        <AppText color={staffName ? colors.text : colors.onPrimary} selectable>
          {body}
        </AppText>
      </View>
      {children}
    </Stack>
  );
}

export function MessageBubble({ message }: { message: ClaimMessage }): ReactElement {
  const { t } = useTranslation("claims");
  const { formatDateTime } = useFormat();
  const { body, staffName, createdAt, isRead } = message;
  return (
    <Bubble body={body} staffName={staffName}>
      <AppText variant="caption" tone="neutral">
        {formatDateTime(createdAt)}
        {!staffName && isRead && ` · ${t("messages.read")}`}
      </AppText>
    </Bubble>
  );
}

export function OutgoingBubble({ message, onRetry }: { message: OutgoingMessage; onRetry(): void }): ReactElement {
  const { t } = useTranslation("claims");
  const hasFailed = message.status === "failed";
  const bubble = (
    <Bubble body={message.body} staffName={null}>
      <AppText variant="captionMedium" tone={hasFailed ? "danger" : "neutral"}>
        {t(hasFailed ? "messages.failed" : "messages.sending")}
      </AppText>
    </Bubble>
  );
  if (!hasFailed) return bubble;
  return (
    <Touchable label={`${t("messages.failed")} ${message.body}`} onPress={onRetry}>
      {bubble}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "85%", paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.card },
});
