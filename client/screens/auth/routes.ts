import type { CodePurpose } from "@/hooks/queries/auth";
import type { RouteTable } from "@/navigation/types";
import { CodeRequestScreen } from "./CodeRequestScreen";
import { CodeSignInScreen } from "./CodeSignInScreen";
import { PasswordResetScreen } from "./PasswordResetScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export type AuthRouteParams = {
  SignIn: undefined;
  CodeRequest: { purpose: CodePurpose; email: string };
  CodeSignIn: { email: string };
  SignUp: { email: string };
  PasswordReset: { email: string };
};

export const authRoutes: RouteTable<AuthRouteParams> = {
  SignIn: { component: SignInScreen, options: { headerShown: false } },
  CodeRequest: { component: CodeRequestScreen },
  CodeSignIn: { component: CodeSignInScreen },
  SignUp: { component: SignUpScreen },
  PasswordReset: { component: PasswordResetScreen },
};
