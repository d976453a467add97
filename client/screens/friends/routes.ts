import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type FriendsRouteParams = {
  GroupList: undefined;
};

export const friendsRoutes: RouteTable<FriendsRouteParams> = {
  GroupList: { component: Pending },
};
