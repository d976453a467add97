import { claimReportRoutes } from "@/screens/claimReport/routes";
import { claimsRoutes } from "@/screens/claims/routes";
import { expenseTransferRoutes } from "@/screens/expenseTransfer/routes";
import { expensesRoutes } from "@/screens/expenses/routes";
import { friendsRoutes } from "@/screens/friends/routes";
import { inboxRoutes } from "@/screens/inbox/routes";
import { newsRoutes } from "@/screens/news/routes";
import { policiesRoutes } from "@/screens/policies/routes";
import { quotesRoutes } from "@/screens/quotes/routes";
import { remindersRoutes } from "@/screens/reminders/routes";
import { roadsideRoutes } from "@/screens/roadside/routes";
import { settingsRoutes } from "@/screens/settings/routes";
import { vehiclesRoutes } from "@/screens/vehicles/routes";
import { TabNavigator } from "./TabNavigator";
import type { RootRouteParams, RouteTable } from "./types";

export const signedInRoutes: Partial<RouteTable<RootRouteParams>> = {
  Tabs: { component: TabNavigator, options: { headerShown: false } },
  ...claimReportRoutes,
  ...claimsRoutes,
  ...expenseTransferRoutes,
  ...expensesRoutes,
  ...friendsRoutes,
  ...inboxRoutes,
  ...newsRoutes,
  ...policiesRoutes,
  ...quotesRoutes,
  ...remindersRoutes,
  ...roadsideRoutes,
  ...settingsRoutes,
  ...vehiclesRoutes,
};
