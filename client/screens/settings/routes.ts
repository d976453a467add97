import type { RouteTable } from "@/navigation/types";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { FeedbackScreen } from "./FeedbackScreen";
import { ProfileScreen } from "./ProfileScreen";
import { SettingsScreen } from "./SettingsScreen";

export type SettingsRouteParams = {
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Feedback: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  Settings: { component: SettingsScreen },
  Profile: { component: ProfileScreen },
  ChangePassword: { component: ChangePasswordScreen },
  Feedback: { component: FeedbackScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
