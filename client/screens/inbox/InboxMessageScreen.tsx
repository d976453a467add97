import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/Button";
import { PublishedContent } from "@/components/PublishedContent";
import { Screen } from "@/components/Screen";
import { ConfirmSheet } from "@/components/Sheet";
import { useDeleteMessage, useInboxMessage, useMarkMessageRead } from "@/hooks/queries/inbox";
import { useToast } from "@/hooks/useToast";
import { hasErrorCode } from "@/lib/api/errors";
import type { ScreenProps } from "@/navigation/types";

export function InboxMessageScreen({ navigation, route }: ScreenProps<"InboxMessage">): ReactElement {
  const { messageId } = route.params;
  const { t } = useTranslation(["inbox", "common"]);
  const showToast = useToast();
  const query = useInboxMessage(messageId);
  const markMessageRead = useMarkMessageRead();
  const deleteMutation = useDeleteMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const isUnread = query.data?.isRead === false;
  const isDeletable = query.data !== undefined && !hasErrorCode(query.error, "not_found");

  useEffect(() => {
    if (isUnread) markMessageRead(messageId);
  }, [isUnread, messageId, markMessageRead]);

  function deleteMessage(): void {
    deleteMutation.mutate(messageId, {
      onSuccess() {
        setIsConfirming(false);
        navigation.goBack();
        showToast({ message: t("delete.done") });
      },
    });
  }

  return (
    <Screen
      title={t("messageTitle")}
      headerRight={
        isDeletable ? (
          <IconButton label={t("delete.label")} icon="trash-2" onPress={() => setIsConfirming(true)} />
        ) : undefined
      }
    >
      <PublishedContent query={query} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("delete.title")}
        message={t("delete.message")}
        confirmLabel={t("common:delete")}
        isBusy={deleteMutation.isPending}
        onConfirm={deleteMessage}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
