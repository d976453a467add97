import type { RouteTable } from "@/navigation/types";
import { GroupDetailsScreen } from "./GroupDetailsScreen";
import { GroupListScreen } from "./GroupListScreen";
import { GroupMapScreen } from "./GroupMapScreen";

export type FriendsRouteParams = {
  GroupList: undefined;
  GroupMap: { groupId: string };
  GroupDetails: { groupId: string };
};

export const friendsRoutes: RouteTable<FriendsRouteParams> = {
  GroupList: { component: GroupListScreen },
  GroupMap: { component: GroupMapScreen, options: { headerShown: false } },
  GroupDetails: { component: GroupDetailsScreen },
};
