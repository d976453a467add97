import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getTint, radii, sizes, spacing, type Tone } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./Stack";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, tone = "primary", icon = "info", action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isActionBelow = useHasLargeText();
  return (
    <Inline
      isWrapping={isActionBelow}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="small" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
        >
          <AppText variant="smallStrong" tone={tone} isCentered style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Inline>
  );
}

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Banner tone="warning" icon="wifi-off" message={message ?? t("offlineBanner")} />;
}

/** Renders nothing once notifications are allowed. */
export function NotificationPermissionBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { status, askPermission } = useNotificationPermission();
  if (status === undefined || status === "granted") return null;
  const onPress = status === "blocked" ? system.openSettings : askPermission;
  return <Banner icon="bell-off" message={message} action={{ label: t("notifications.turnOn"), onPress }} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  actionBeside: { maxWidth: "35%" },
  actionBelow: { width: "100%", alignItems: "flex-end", marginTop: -spacing.lg, paddingBottom: spacing.sm },
  actionLabel: { textDecorationLine: "underline" },
});
