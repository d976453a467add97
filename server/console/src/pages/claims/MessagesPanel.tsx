import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { MessageCircle } from "react-feather";
import { api, readData, type Schemas } from "../../api/client";
import { Button } from "../../components/Button";
import { Form, TextAreaField } from "../../components/Form";
import { Notice } from "../../components/Notice";
import { EmptyState, QueryContent } from "../../components/States";
import { formatDateTime } from "../../format";
import { REFRESH_INTERVAL_MS } from "./claimQuery";
import { CLAIM_ERROR_MESSAGES, type Claim } from "./labels";

const ERROR_MESSAGES = {
  ...CLAIM_ERROR_MESSAGES,
  id_conflict: "The earlier version of this message has already arrived. Send again to add this one.",
};

function MessageBubble({
  message,
  driverName,
}: {
  message: Schemas["ClaimMessage"];
  driverName: string;
}): ReactElement {
  const { staffName, body, createdAt, isRead } = message;
  return (
    <li className={staffName ? "claim-message outgoing" : "claim-message"}>
      <p className="user-text">{body}</p>
      <small>
        {staffName ?? driverName} · {formatDateTime(createdAt)}
        {staffName && (isRead ? " · Read" : " · Not read yet")}
      </small>
    </li>
  );
}

function MessageForm({ claimId }: { claimId: string }): ReactElement {
  // The ID changes only after the server has answered, so that a retry after a lost response adds no second message.
  const [id, setId] = useState(() => crypto.randomUUID());
  const send = useMutation({
    async mutationFn(body: string) {
      const params = { path: { id: claimId } };
      const result = await api.POST("/staff/claims/{id}/messages", { params, body: { id, body } });
      if (result.response.status < 500) setId(crypto.randomUUID());
      return readData(Promise.resolve(result));
    },
  });

  return (
    <div className="card">
      <Form
        submitLabel="Send message"
        errorMessages={ERROR_MESSAGES}
        onSubmit={({ getText }) => send.mutateAsync(getText("body"))}
      >
        <TextAreaField label="Message to the driver" name="body" required maxLength={2000} />
      </Form>
    </div>
  );
}

export function MessagesPanel({ claim, isVisible }: { claim: Claim; isVisible: boolean }): ReactElement {
  const path = { id: claim.id };
  const query = useInfiniteQuery({
    queryKey: ["claimMessages", claim.id],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/staff/claims/{id}/messages", { params: { path, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items).reverse(),
    refetchInterval: REFRESH_INTERVAL_MS,
    enabled: isVisible,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (lastMessageId: string) =>
      readData(api.PUT("/staff/claims/{id}/read-mark", { params: { path }, body: { lastMessageId } })),
  });
  const lastMessageId = query.data?.at(-1)?.id;
  const shouldMarkRead = isVisible && claim.unreadMessageCount > 0;

  useEffect(() => {
    if (shouldMarkRead && lastMessageId) markRead(lastMessageId);
  }, [shouldMarkRead, lastMessageId, markRead]);

  return (
    <>
      {query.hasNextPage && (
        <Button isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
          Show earlier messages
        </Button>
      )}
      <QueryContent query={query}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState icon={MessageCircle} title="No messages yet">
              <p>A message reaches the driver in the app and by e-mail.</p>
            </EmptyState>
          ) : (
            <ol className="stack claim-list" aria-label="Messages">
              {messages.map((message) => (
                <MessageBubble key={message.id} message={message} driverName={claim.claimantName} />
              ))}
            </ol>
          )
        }
      </QueryContent>
      {claim.isAccountDeleted ? (
        <Notice tone="neutral">{CLAIM_ERROR_MESSAGES.account_deleted}</Notice>
      ) : (
        <MessageForm claimId={claim.id} />
      )}
    </>
  );
}
