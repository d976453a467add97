import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { EmptyState, QueryContent, Skeleton } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useGroups, type GroupSummary } from "@/hooks/queries/groups";
import { useShareUntil } from "@/hooks/useLocationSharing";
import { useNow } from "@/hooks/useNow";
import { isShareExpired } from "@/lib/domain/friendPositions";
import type { ScreenProps } from "@/navigation/types";
import { GroupEntrySheet, type GroupEntryMode } from "./GroupEntrySheet";

function GroupRow({ group, onPress }: { group: GroupSummary; onPress(): void }): ReactElement {
  const { t } = useTranslation("friends");
  const serverShareUntil = isShareExpired(group, useNow()) ? null : group.shareUntil;
  const isSharing = useShareUntil(group.id, serverShareUntil) !== null;
  const detail = t("memberCount", { count: group.memberCount });
  return (
    <Row
      icon="users"
      tone="success"
      title={group.name}
      detail={detail}
      label={[group.name, detail, ...(isSharing ? [t("list.sharing")] : [])].join(", ")}
      trailing={isSharing && <Badge label={t("list.sharing")} tone="success" icon="radio" />}
      onPress={onPress}
    />
  );
}

export function GroupListScreen({ navigation }: ScreenProps<"GroupList">): ReactElement {
  const { t } = useTranslation("friends");
  const query = useGroups();
  const [entryMode, setEntryMode] = useState<GroupEntryMode | null>(null);

  function showGroup(groupId: string): void {
    setEntryMode(null);
    navigation.navigate("GroupMap", { groupId });
  }

  function renderGroups(groups: GroupSummary[]): ReactElement {
    if (groups.length === 0) {
      return <EmptyState icon="users" tone="success" title={t("list.emptyTitle")} message={t("list.emptyMessage")} />;
    }
    return (
      <>
        <SummaryCard>
          <Stack gap="xs">
            <SummaryLabel>{t("list.label")}</SummaryLabel>
            <SummaryTitle>{t("list.headline")}</SummaryTitle>
            <SummaryBody>{t("list.message")}</SummaryBody>
          </Stack>
        </SummaryCard>
        <OfflineBanner />
        <Section title={t("list.groups")}>
          <RowGroup>
            {groups.map((group) => (
              <GroupRow key={group.id} group={group} onPress={() => showGroup(group.id)} />
            ))}
          </RowGroup>
        </Section>
      </>
    );
  }

  return (
    <Screen
      title={t("title")}
      onRefresh={query.refetch}
      footer={
        <>
          <Button label={t("create.title")} icon="plus" onPress={() => setEntryMode("create")} />
          <Button label={t("join.title")} icon="hash" variant="surface" onPress={() => setEntryMode("join")} />
        </>
      }
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={2} />}>
        {renderGroups}
      </QueryContent>
      {entryMode && <GroupEntrySheet mode={entryMode} onEntered={showGroup} onClose={() => setEntryMode(null)} />}
    </Screen>
  );
}
