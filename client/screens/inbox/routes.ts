import type { RouteTable } from "@/navigation/types";
import { InboxMessageScreen } from "./InboxMessageScreen";
import { InboxScreen } from "./InboxScreen";

export type InboxRouteParams = {
  Inbox: undefined;
  InboxMessage: { messageId: string };
};

export const inboxRoutes: RouteTable<InboxRouteParams> = {
  Inbox: { component: InboxScreen },
  InboxMessage: { component: InboxMessageScreen },
};
