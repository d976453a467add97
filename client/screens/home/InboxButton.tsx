import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/components/Badge";
import { IconButton } from "@/components/Button";
import { spacing } from "@/constants/theme";
import { useUnreadCount } from "@/hooks/queries/inbox";

export function InboxButton(): ReactElement {
  const { t } = useTranslation("inbox");
  const navigation = useNavigation();
  const { data: count = 0 } = useUnreadCount();
  return (
    <View>
      <IconButton
        label={count > 0 ? t("buttonLabel", { count }) : t("title")}
        icon="inbox"
        variant="surface"
        onPress={() => navigation.navigate("Inbox")}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -spacing.xs, right: -spacing.xs, pointerEvents: "none" },
});
