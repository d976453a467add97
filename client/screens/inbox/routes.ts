import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type InboxRouteParams = {
  Inbox: undefined;
  InboxMessage: { messageId: string };
};

export const inboxRoutes: RouteTable<InboxRouteParams> = {
  Inbox: { component: Pending },
  InboxMessage: { component: Pending },
};
