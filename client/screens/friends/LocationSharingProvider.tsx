import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Stack } from "@/components/Stack";
import { GROUPS_QUERY_KEY } from "@/hooks/queries/groups";
import { useIsOnline } from "@/hooks/useIsOnline";
import { LocationSharingContext } from "@/hooks/useLocationSharing";
import { useOnForeground } from "@/hooks/useOnForeground";
import { useAccount, useAdapters } from "@/hooks/useServices";
import { createLocationSharing } from "@/lib/sharing/locationSharing";
import { SharingIndicator } from "./SharingIndicator";

const SYNC_INTERVAL_MS = 5000;

/** Keeps sharing running on every screen, under its indicator. */
export function LocationSharingProvider({ children }: { children: ReactNode }): ReactElement {
  const { api, storage } = useAccount();
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [sharing] = useState(() =>
    createLocationSharing({
      api,
      storage,
      location,
      onServerChange: () => void queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY }),
    }),
  );
  const sessions = useStore(sharing.store, (state) => state.sessions);
  const hasUnfinishedSession = sessions.some(({ status }) => status !== "stopped");
  const firstActiveSession = sessions.find(({ status }) => status === "active");

  useOnForeground(() => void sharing.synchronize());
  // It also restarts on a change of `isOnline`, which sends a pending stop at once.
  useEffect(() => {
    if (!hasUnfinishedSession) return;
    void sharing.synchronize();
    const timer = setInterval(() => AppState.currentState !== "background" && sharing.synchronize(), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sharing, hasUnfinishedSession, isOnline]);

  return (
    <LocationSharingContext value={sharing}>
      <Stack isFlexible>
        {firstActiveSession && <SharingIndicator groupId={firstActiveSession.groupId} />}
        {/* The indicator covers the status bar's inset, so the screens must not add it again. */}
        <SafeAreaInsetsContext value={firstActiveSession ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </Stack>
    </LocationSharingContext>
  );
}
