import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button, IconButton } from "@/components/Button";
import { Section } from "@/components/Card";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ConfirmSheet } from "@/components/Sheet";
import { useGroup, useLeaveGroup, useRemoveMember, type Group, type GroupMember } from "@/hooks/queries/groups";
import { useLocationSharing, useShareUntil } from "@/hooks/useLocationSharing";
import { useTheme } from "@/hooks/useTheme";
import type { ScreenProps } from "@/navigation/types";
import { GroupPlaceholder } from "./GroupPlaceholder";
import { InviteCard } from "./InviteCard";
import { MemberAvatar } from "./MemberAvatar";

interface GroupSectionProps {
  group: Group;
  isOwner: boolean;
}

function MemberSection({ group, isOwner }: GroupSectionProps): ReactElement {
  const { t } = useTranslation("friends");
  const { colors } = useTheme();
  const removal = useRemoveMember(group.id);
  const [memberToRemove, setMemberToRemove] = useState<GroupMember | null>(null);
  const closeSheet = (): void => setMemberToRemove(null);

  function renderTrailing(member: GroupMember): ReactElement | null {
    if (member.isOwner) return <Badge label={t("details.owner")} tone="primary" />;
    if (!isOwner) return null;
    const label = t("remove.action", { name: member.name });
    return (
      <IconButton label={label} icon="user-minus" color={colors.neutral} onPress={() => setMemberToRemove(member)} />
    );
  }

  return (
    <Section title={t("details.members", { memberCount: group.members.length, maxCount: group.maxMemberCount })}>
      <RowGroup>
        {group.members.map((member) => (
          <Row
            key={member.userId}
            leading={<MemberAvatar member={member} />}
            title={member.isSelf ? t("self", { name: member.name }) : member.name}
            trailing={renderTrailing(member)}
          />
        ))}
      </RowGroup>
      {memberToRemove && (
        <ConfirmSheet
          isOpen
          title={t("remove.title", { name: memberToRemove.name })}
          message={t("remove.message")}
          confirmLabel={t("remove.confirm")}
          isBusy={removal.isPending}
          onConfirm={() => removal.mutate(memberToRemove.userId, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

function LeaveGroupButton({ group, isOwner, onLeft }: GroupSectionProps & { onLeft(): void }): ReactElement {
  const { t } = useTranslation("friends");
  const { stopSharing } = useLocationSharing();
  const shareUntil = useShareUntil(group.id, null);
  const departure = useLeaveGroup(group.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const ownerMessage = t(group.members.length === 1 ? "leave.lastMemberMessage" : "leave.ownerMessage");

  function leaveGroup(): void {
    if (shareUntil) stopSharing({ groupId: group.id, shareUntil });
    departure.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        onLeft();
      },
    });
  }

  return (
    <>
      <Button label={t("leave.action")} icon="log-out" variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("leave.title", { name: group.name })}
        message={isOwner ? ownerMessage : t("leave.message")}
        confirmLabel={t("leave.confirm")}
        isBusy={departure.isPending}
        onConfirm={leaveGroup}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function GroupDetailsScreen({ route, navigation }: ScreenProps<"GroupDetails">): ReactElement {
  const { t } = useTranslation("friends");
  const { query, group, now } = useGroup(route.params.groupId);
  const isOwner = group?.members.some((member) => member.isSelf && member.isOwner) ?? false;

  return (
    <Screen title={group?.name ?? t("details.title")} onRefresh={query.refetch}>
      {group ? (
        <>
          <OfflineBanner />
          <InviteCard group={group} isOwner={isOwner} now={now} />
          <MemberSection group={group} isOwner={isOwner} />
          <LeaveGroupButton group={group} isOwner={isOwner} onLeft={() => navigation.pop(2)} />
        </>
      ) : (
        <GroupPlaceholder query={query} />
      )}
    </Screen>
  );
}
