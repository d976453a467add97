import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type SettingsRouteParams = {
  Settings: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  Settings: { component: Pending },
};
