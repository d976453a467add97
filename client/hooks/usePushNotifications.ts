import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import type { PushNotification } from "@/lib/adapters/types";
import { useAdapters } from "./useServices";
import { useToast } from "./useToast";

/** The first element of the query keys that each kind of notification refreshes. */
const QUERY_KEY_ROOTS: Record<PushNotification["kind"], string> = {
  claim: "claims",
  roadside: "roadside",
  quote: "quotes",
  inbox: "inbox",
  policy: "policies",
};

export function usePushNotifications(accessToken: string): void {
  const { pushGateway, notifications, backgroundTasks } = useAdapters();
  const queryClient = useQueryClient();
  const showToast = useToast();

  useEffect(() => {
    const unsubscribe = pushGateway.onReceive(async (notification) => {
      void queryClient.invalidateQueries({ queryKey: [QUERY_KEY_ROOTS[notification.kind]] });
      if (notification.isSilent) return;
      if ((await notifications.getPermission()) === "granted") await notifications.show(notification);
      else showToast({ title: notification.title, message: notification.body });
    });
    pushGateway.register(accessToken);
    void backgroundTasks.setNotificationFetchEnabled(true);
    return () => {
      unsubscribe();
      pushGateway.unregister();
    };
  }, [accessToken, pushGateway, notifications, backgroundTasks, queryClient, showToast]);
}
