import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useRefusedRecords } from "@/hooks/useSyncedRecords";
import type { SyncState } from "@/lib/sync/types";
import { AppText } from "./AppText";
import { Banner } from "./Banner";
import { Icon } from "./Icon";
import { Inline } from "./Stack";

/** Renders nothing for a synced record. */
export function SyncStateLabel({ state }: { state: SyncState }): ReactElement | null {
  const { t } = useTranslation("expenses");
  if (state === "synced") return null;
  const tone = state === "refused" ? "danger" : "neutral";
  return (
    <Inline gap="xs">
      <Icon name={state === "refused" ? "alert-circle" : "upload-cloud"} size={13} tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.text}>
        {t(`syncStates.${state}`)}
      </AppText>
    </Inline>
  );
}

/** Renders nothing unless the server has refused an expense or a reminder. */
export function RefusedRecordsBanner(): ReactElement | null {
  const { t } = useTranslation("expenses");
  const navigation = useNavigation();
  const count = useRefusedRecords().length;
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={t("refused.banner", { count })}
      action={{ label: t("refused.review"), onPress: () => navigation.navigate("RefusedRecords") }}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
