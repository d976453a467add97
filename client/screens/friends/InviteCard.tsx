import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Row, RowGroup } from "@/components/Row";
import { ConfirmSheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useRenewInviteCode, type Group } from "@/hooks/queries/groups";
import { useFormat } from "@/hooks/useFormat";
import { useAdapters } from "@/hooks/useServices";

export function InviteCard({ group, isOwner, now }: { group: Group; isOwner: boolean; now: Date }): ReactElement {
  const { t } = useTranslation("friends");
  const { formatDateTime } = useFormat();
  const { documents } = useAdapters();
  const renewal = useRenewInviteCode(group.id);
  const [isConfirmingRenewal, setIsConfirmingRenewal] = useState(false);
  const { name, inviteCode: code, inviteExpiresAt } = group;
  const closeSheet = (): void => setIsConfirmingRenewal(false);
  const renewCode = (): void => renewal.mutate(undefined, { onSuccess: closeSheet });

  if (Date.parse(inviteExpiresAt) <= now.getTime()) {
    return (
      <SummaryCard>
        <Stack gap="xs">
          <SummaryLabel>{t("invite.label")}</SummaryLabel>
          <SummaryTitle>{t("invite.expired")}</SummaryTitle>
          <SummaryBody>{t(isOwner ? "invite.expiredForOwner" : "invite.expiredForMember")}</SummaryBody>
        </Stack>
        {isOwner && (
          <Button
            label={t("invite.renew")}
            icon="refresh-cw"
            variant="onSummary"
            isBusy={renewal.isPending}
            onPress={renewCode}
          />
        )}
      </SummaryCard>
    );
  }

  const isFull = group.members.length >= group.maxMemberCount;
  return (
    <>
      <SummaryCard>
        <Stack gap="xs">
          <SummaryLabel>{t("invite.label")}</SummaryLabel>
          <SummaryTitle variant="display" aria-label={[...code].join(" ")} selectable style={styles.code}>
            {code}
          </SummaryTitle>
          <SummaryBody>
            {isFull ? t("invite.full") : t("invite.validUntil", { time: formatDateTime(inviteExpiresAt) })}
          </SummaryBody>
        </Stack>
        <Button
          label={t("invite.share")}
          icon="share-2"
          variant="onSummary"
          onPress={() => documents.shareText(t("invite.message", { name, code }))}
        />
      </SummaryCard>
      {isOwner && (
        <RowGroup>
          <Row
            icon="refresh-cw"
            title={t("invite.renew")}
            detail={t("invite.renewDetail")}
            onPress={() => setIsConfirmingRenewal(true)}
          />
        </RowGroup>
      )}
      <ConfirmSheet
        isOpen={isConfirmingRenewal}
        title={t("invite.renewTitle")}
        message={t("invite.renewMessage", { code })}
        confirmLabel={t("invite.renew")}
        isDestructive={false}
        isBusy={renewal.isPending}
        onConfirm={renewCode}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
