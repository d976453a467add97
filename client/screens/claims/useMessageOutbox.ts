import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useSendClaimMessage, type ClaimMessage } from "@/hooks/queries/claims";

export interface OutgoingMessage {
  id: string;
  body: string;
  status: "sending" | "sent" | "failed";
}

interface MessageOutbox {
  /** The driver's messages that the server's thread does not list yet, newest first. */
  outgoingMessages: OutgoingMessage[];
  sendMessage(body: string): void;
  /** Repeats the message's ID, so that a message whose response was lost is stored once. */
  retryMessage(message: OutgoingMessage): void;
}

export function useMessageOutbox(claimId: string, threadMessages: ClaimMessage[]): MessageOutbox {
  const { mutateAsync } = useSendClaimMessage(claimId);
  const [messages, setMessages] = useState<OutgoingMessage[]>([]);

  function postMessage({ id, body }: Pick<OutgoingMessage, "id" | "body">): void {
    const setStatus = (status: OutgoingMessage["status"]): void =>
      setMessages((current) => current.map((message) => (message.id === id ? { ...message, status } : message)));

    setMessages((current) => [{ id, body, status: "sending" }, ...current.filter((message) => message.id !== id)]);
    mutateAsync({ id, body }).then(
      () => setStatus("sent"),
      () => setStatus("failed"),
    );
  }

  // Listed messages leave the outbox for good, since later ones can push them out of the loaded pages.
  const outgoingMessages = messages.filter(({ id }) => !threadMessages.some((message) => message.id === id));
  if (outgoingMessages.length < messages.length) setMessages(outgoingMessages);

  return {
    outgoingMessages,
    sendMessage: (body) => postMessage({ id: randomUUID(), body }),
    retryMessage: postMessage,
  };
}
