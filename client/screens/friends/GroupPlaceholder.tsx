import { useNavigation, StackActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryPlaceholder, type QueryState } from "@/components/States";

/** What a group's screens show without a group. */
export function GroupPlaceholder({ query }: { query: QueryState & { data: unknown } }): ReactElement {
  const { t } = useTranslation("friends");
  const navigation = useNavigation();
  if (query.data !== null) return <QueryPlaceholder query={query} />;
  return (
    <EmptyState
      icon="user-x"
      tone="neutral"
      title={t("removed.title")}
      message={t("removed.message")}
      action={{ label: t("removed.action"), onPress: () => navigation.dispatch(StackActions.popTo("GroupList")) }}
    />
  );
}
