import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, NotificationPermissionBanner } from "@/components/Banner";
import { useReminderAlerts } from "@/hooks/useReminderAlerts";

/** Renders nothing unless the app's settings or the system keep reminders from notifying. */
export function NotificationsOffBanner(): ReactElement {
  const { t } = useTranslation(["reminders", "common"]);
  const { isEnabled, setIsEnabled } = useReminderAlerts();
  if (isEnabled) return <NotificationPermissionBanner message={t("permission")} />;
  return (
    <Banner
      icon="bell-off"
      message={t("permission")}
      action={{ label: t("common:notifications.turnOn"), onPress: () => setIsEnabled(true) }}
    />
  );
}
