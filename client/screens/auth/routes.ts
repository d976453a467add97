import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type AuthRouteParams = {
  SignIn: undefined;
};

export const authRoutes: RouteTable<AuthRouteParams> = {
  SignIn: { component: Pending },
};
