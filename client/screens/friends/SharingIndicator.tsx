import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { getTint, sizes, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useLocationSharing } from "@/hooks/useLocationSharing";
import { useTheme } from "@/hooks/useTheme";

/** A bar above every screen. A tap opens `groupId`, and Stop ends sharing in all groups. */
export function SharingIndicator({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation("friends");
  const { formatTime } = useFormat();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { sessions, locationFailure, stopSharing } = useLocationSharing();
  const activeSessions = sessions.filter(({ status }) => status === "active");
  const endTime = new Date(Math.max(0, ...activeSessions.map(({ shareUntil }) => Date.parse(shareUntil))));
  const tone = locationFailure ? "warning" : "success";
  const message = locationFailure ? t("indicator.paused") : t("indicator.active", { time: formatTime(endTime) });

  return (
    <View style={{ backgroundColor: colors.background }}>
      <Inline style={[styles.bar, { paddingTop: insets.top, backgroundColor: getTint(colors[tone]) }]}>
        <Touchable
          label={message}
          onPress={() => navigation.navigate("GroupMap", { groupId }, { pop: true })}
          style={[styles.control, styles.status]}
        >
          <Icon name="radio" size={16} tone={tone} />
          <AppText variant="captionMedium" tone={tone} maxFontSizeMultiplier={1.4} style={styles.status}>
            {message}
          </AppText>
        </Touchable>
        <Touchable
          label={t("indicator.stopLabel")}
          onPress={() => activeSessions.forEach(stopSharing)}
          style={styles.control}
        >
          <AppText variant="smallStrong" tone={tone} maxFontSizeMultiplier={1.4} style={styles.stop}>
            {t("indicator.stop")}
          </AppText>
        </Touchable>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  control: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  status: { flex: 1 },
  stop: { textDecorationLine: "underline" },
});
