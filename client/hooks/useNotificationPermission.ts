import { useQuery } from "@tanstack/react-query";
import type { PermissionStatus } from "@/lib/adapters/types";
import { useAdapters } from "./useServices";

interface NotificationPermission {
  status: PermissionStatus | undefined;
  /** Shows the system's prompt if it has not been refused for good. */
  askPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useAdapters();
  const { data: status, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getPermission(),
    networkMode: "always",
    // The driver can change it in the system's settings.
    refetchOnWindowFocus: "always",
    meta: { isPersisted: false },
  });

  async function askPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
  }

  return { status, askPermission };
}
