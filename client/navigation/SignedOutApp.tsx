import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { authRoutes } from "@/screens/auth/routes";
import { StackNavigator, ThemedNavigationContainer } from "./StackNavigator";
import { useQueryClientInstance } from "./useQueryClientInstance";

export function SignedOutApp(): ReactElement {
  return (
    <QueryClientProvider client={useQueryClientInstance()}>
      <ThemedNavigationContainer>
        <StackNavigator routes={authRoutes} />
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
