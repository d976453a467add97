import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationOptions, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { AuthRouteParams } from "@/screens/auth/routes";
import type { ClaimReportRouteParams } from "@/screens/claimReport/routes";
import type { ClaimsRouteParams } from "@/screens/claims/routes";
import type { ExpenseTransferRouteParams } from "@/screens/expenseTransfer/routes";
import type { ExpensesRouteParams } from "@/screens/expenses/routes";
import type { FriendsRouteParams } from "@/screens/friends/routes";
import type { InboxRouteParams } from "@/screens/inbox/routes";
import type { NewsRouteParams } from "@/screens/news/routes";
import type { PoliciesRouteParams } from "@/screens/policies/routes";
import type { QuotesRouteParams } from "@/screens/quotes/routes";
import type { RemindersRouteParams } from "@/screens/reminders/routes";
import type { RoadsideRouteParams } from "@/screens/roadside/routes";
import type { SettingsRouteParams } from "@/screens/settings/routes";
import type { VehiclesRouteParams } from "@/screens/vehicles/routes";

export type TabRouteParams = {
  Home: undefined;
  Expenses: undefined;
  Reminders: undefined;
  Nearby: undefined;
  More: undefined;
};

export type RootRouteParams = { Tabs: NavigatorScreenParams<TabRouteParams> | undefined } & AuthRouteParams &
  ClaimReportRouteParams &
  ClaimsRouteParams &
  ExpenseTransferRouteParams &
  ExpensesRouteParams &
  FriendsRouteParams &
  InboxRouteParams &
  NewsRouteParams &
  PoliciesRouteParams &
  QuotesRouteParams &
  RemindersRouteParams &
  RoadsideRouteParams &
  SettingsRouteParams &
  VehiclesRouteParams;

export type ScreenProps<Name extends keyof RootRouteParams> = NativeStackScreenProps<RootRouteParams, Name>;

/** The screens of one feature, by route name. */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof RootRouteParams]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This declaration types useNavigation.
    interface RootParamList extends RootRouteParams {}
  }
}
