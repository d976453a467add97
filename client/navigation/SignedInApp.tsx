import { useNavigationContainerRef } from "@react-navigation/native";
import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactElement } from "react";
import { useDeletionCheck } from "@/hooks/queries/accountDeletion";
import { usePushNotifications } from "@/hooks/usePushNotifications";
import { AccountContext, useAdapters, useServices } from "@/hooks/useServices";
import { createPersistOptions } from "@/lib/api/queryClient";
import { createAccount } from "@/lib/session/account";
import type { Session } from "@/lib/stores/session";
import { ClaimOutboxProvider } from "@/screens/claimReport/ClaimOutboxProvider";
import { SyncProvider } from "@/screens/expenses/SyncProvider";
import { LocationSharingProvider } from "@/screens/friends/LocationSharingProvider";
import { ReminderScheduler } from "@/screens/reminders/ReminderScheduler";
import { ProfileLanguageSync } from "@/screens/settings/ProfileLanguageSync";
import { openNotificationTarget } from "./notificationTargets";
import { signedInRoutes } from "./routes";
import { StackNavigator, ThemedNavigationContainer } from "./StackNavigator";
import type { RootRouteParams } from "./types";
import { useQueryClientInstance } from "./useQueryClientInstance";

function SignedInNavigation({ session }: { session: Session }): ReactElement {
  const { notifications } = useAdapters();
  const navigation = useNavigationContainerRef<RootRouteParams>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  usePushNotifications(session.accessToken);
  useDeletionCheck();
  useEffect(() => {
    if (isNavigationReady) return notifications.onOpen((target) => openNotificationTarget(navigation, target));
  }, [isNavigationReady, notifications, navigation]);

  return (
    <ThemedNavigationContainer ref={navigation} onReady={() => setIsNavigationReady(true)}>
      <SyncProvider>
        <ClaimOutboxProvider>
          <LocationSharingProvider>
            <ReminderScheduler />
            <ProfileLanguageSync />
            <StackNavigator routes={signedInRoutes} />
          </LocationSharingProvider>
        </ClaimOutboxProvider>
      </SyncProvider>
    </ThemedNavigationContainer>
  );
}

/** Waits for the saved cache, so that the first frame already shows content. */
function RestoredContent({ session }: { session: Session }): ReactElement | null {
  return useIsRestoring() ? null : <SignedInNavigation session={session} />;
}

export function SignedInApp({ session }: { session: Session }): ReactElement {
  const { adapters, sessionStore } = useServices();
  const queryClient = useQueryClientInstance();
  const [account] = useState(() => createAccount(adapters, sessionStore, session));
  const [persistOptions] = useState(() => createPersistOptions(account.storage));

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RestoredContent session={session} />
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
