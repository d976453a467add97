import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, type ScrollViewProps } from "react-native";
import { KeyboardChatScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "@/components/Banner";
import { ScreenFrame } from "@/components/ScreenFrame";
import { EmptyState, QueryContent } from "@/components/States";
import { spacing } from "@/constants/theme";
import { useClaimMessages, useMarkClaimMessagesRead, type ClaimMessage } from "@/hooks/queries/claims";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/navigation/types";
import { MessageBubble, OutgoingBubble } from "./MessageBubbles";
import { MessageComposer } from "./MessageComposer";
import { useMessageOutbox, type OutgoingMessage } from "./useMessageOutbox";

type ThreadItem = ClaimMessage | OutgoingMessage;

function useReadMark(claimId: string, messages: ClaimMessage[]): void {
  const { mutate: markRead } = useMarkClaimMessagesRead(claimId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadMessageId = messages.find(({ staffName, isRead }) => staffName !== null && !isRead)?.id;

  useEffect(() => {
    if (unreadMessageId && isFocused && isOnline) markRead(unreadMessageId);
  }, [unreadMessageId, isFocused, isOnline, markRead]);
}

export function ClaimMessagesScreen({ route }: ScreenProps<"ClaimMessages">): ReactElement {
  const { t } = useTranslation("claims");
  const { claimId } = route.params;
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const query = useClaimMessages(claimId);
  const messages = query.data ?? [];
  const { outgoingMessages, sendMessage, retryMessage } = useMessageOutbox(claimId, messages);
  const items: ThreadItem[] = [...outgoingMessages, ...messages];
  useReadMark(claimId, messages);

  function sendAndScroll(body: string): void {
    sendMessage(body);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const renderScrollView = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
    <KeyboardChatScrollView {...props} inverted offset={insets.bottom} />
  );
  const renderItem = ({ item }: { item: ThreadItem }): ReactElement =>
    "status" in item ? (
      <OutgoingBubble message={item} onRetry={() => retryMessage(item)} />
    ) : (
      <MessageBubble message={item} />
    );

  return (
    <ScreenFrame
      title={t("messages.title")}
      footer={
        <>
          <OfflineBanner message={t("messages.offline")} />
          <MessageComposer
            hasUnsentMessages={outgoingMessages.some(({ status }) => status !== "sent")}
            onSend={sendAndScroll}
          />
        </>
      }
    >
      {({ contentStyle }) =>
        items.length === 0 ? (
          <ScrollView contentContainerStyle={contentStyle}>
            <QueryContent query={query}>
              {() => (
                <EmptyState
                  icon="message-circle"
                  title={t("messages.emptyTitle")}
                  message={t("messages.emptyMessage")}
                />
              )}
            </QueryContent>
          </ScrollView>
        ) : (
          <FlatList
            ref={listRef}
            inverted
            data={items}
            renderItem={renderItem}
            renderScrollComponent={renderScrollView}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            keyboardShouldPersistTaps="handled"
            // The list is upside down, so its bottom padding clears the header.
            contentContainerStyle={[
              contentStyle,
              { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: contentStyle.paddingTop },
            ]}
          />
        )
      }
    </ScreenFrame>
  );
}
