import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotificationPermissionBanner } from "@/components/Banner";
import { Section } from "@/components/Card";
import { RowGroup, SwitchRow } from "@/components/Row";
import { QueryContent } from "@/components/States";
import { useProfile, useUpdateProfile, type Profile } from "@/hooks/queries/profile";
import { useReminderAlerts } from "@/hooks/useReminderAlerts";

const ALERT_TOGGLES = [
  { name: "isClaimAlertEnabled", icon: "file-text", tone: "warning" },
  { name: "isRoadsideAlertEnabled", icon: "tow-truck", tone: "danger" },
  { name: "isQuoteAlertEnabled", icon: "tag", tone: "accent" },
  { name: "isInboxAlertEnabled", icon: "inbox", tone: "primary" },
] as const;

/** Shows the new value while it is being saved, and returns to the saved one if that fails. */
function AlertToggle({
  profile,
  name,
  icon,
  tone,
}: (typeof ALERT_TOGGLES)[number] & { profile: Profile }): ReactElement {
  const { t } = useTranslation("settings");
  const { isPending, variables, mutate: updateProfile } = useUpdateProfile();
  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      title={t(`notifications.${name}.title`)}
      detail={t(`notifications.${name}.detail`)}
      value={isPending ? Boolean(variables[name]) : profile[name]}
      onChange={(isEnabled) => updateProfile({ [name]: isEnabled })}
    />
  );
}

export function NotificationSection(): ReactElement {
  const { t } = useTranslation("settings");
  const reminderAlerts = useReminderAlerts();
  return (
    <Section title={t("notifications.title")}>
      <NotificationPermissionBanner message={t("notifications.blocked")} />
      <QueryContent query={useProfile()}>
        {(profile) => (
          <RowGroup>
            {ALERT_TOGGLES.map((toggle) => (
              <AlertToggle key={toggle.name} profile={profile} {...toggle} />
            ))}
            <SwitchRow
              icon="bell"
              tone="success"
              title={t("notifications.reminders.title")}
              detail={t("notifications.reminders.detail")}
              value={reminderAlerts.isEnabled}
              onChange={reminderAlerts.setIsEnabled}
            />
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
