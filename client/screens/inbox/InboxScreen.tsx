import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "@/components/Banner";
import { SectionLabel } from "@/components/Card";
import { ListScreen } from "@/components/ListScreen";
import { EmptyState, QueryPlaceholder } from "@/components/States";
import { useInboxMessages, useUnreadCount } from "@/hooks/queries/inbox";
import type { ScreenProps } from "@/navigation/types";
import { MessageRow } from "./MessageRow";

export function InboxScreen({ navigation }: ScreenProps<"Inbox">): ReactElement {
  const { t } = useTranslation("inbox");
  const { query, items } = useInboxMessages();
  const { data: count = 0, refetch: refetchCount } = useUnreadCount();

  return (
    <ListScreen
      title={t("title")}
      items={items ?? []}
      pager={query}
      onRefresh={() => Promise.all([query.refetch(), refetchCount()])}
      header={
        items?.length ? (
          <>
            <OfflineBanner />
            <SectionLabel title={count > 0 ? t("unreadCount", { count }) : t("allRead")} />
          </>
        ) : null
      }
      renderItem={(message) => (
        <MessageRow message={message} onPress={() => navigation.navigate("InboxMessage", { messageId: message.id })} />
      )}
      placeholder={
        items ? (
          <EmptyState
            icon="inbox"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), onPress: () => navigation.navigate("News") }}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}
