import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ChoiceChips } from "@/components/Choices";
import { LocationFailureBanner } from "@/components/LocationPicker";
import { RowGroup, SwitchRow } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLocationSharing, useShareUntil } from "@/hooks/useLocationSharing";
import { playSuccessHaptic } from "@/lib/haptics";
import { SHARING_HOURS, type SharingHours } from "@/lib/sharing/locationSharing";

function StartSharingSheet({ groupId, onClose }: { groupId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation("friends");
  const { startSharing } = useLocationSharing();
  const [hours, setHours] = useState<SharingHours>(1);
  const start = useMutation({
    mutationFn: () => startSharing(groupId, hours),
    onSuccess(failure) {
      if (failure) return;
      playSuccessHaptic();
      onClose();
    },
  });

  return (
    <Sheet isOpen title={t("sharing.durationTitle")} message={t("sharing.durationMessage")} onClose={onClose}>
      <ChoiceChips<SharingHours>
        choices={SHARING_HOURS.map((count) => ({ value: count, label: t("sharing.hours", { count }) }))}
        value={hours}
        onChange={setHours}
      />
      {start.data ? (
        <LocationFailureBanner failure={start.data} onRetry={start.mutate} />
      ) : (
        <Banner icon="pause-circle" message={t("sharing.pauseNote")} />
      )}
      <Button label={t("sharing.start")} icon="radio" isBusy={start.isPending} onPress={start.mutate} />
    </Sheet>
  );
}

interface SharingControlProps {
  groupId: string;
  serverShareUntil: string | null;
}

export function SharingControl({ groupId, serverShareUntil }: SharingControlProps): ReactElement {
  const { t } = useTranslation(["friends", "common"]);
  const { formatTime } = useFormat();
  const isOnline = useIsOnline();
  const { sessions, locationFailure, stopSharing } = useLocationSharing();
  const shareUntil = useShareUntil(groupId, serverShareUntil);
  const [isChoosingDuration, setIsChoosingDuration] = useState(false);
  const status = sessions.find((session) => session.groupId === groupId)?.status;

  function getDetail(): string {
    if (shareUntil) {
      return t(status === "active" ? "sharing.on" : "sharing.onElsewhere", { time: formatTime(shareUntil) });
    }
    return t(status === "stopping" && !isOnline ? "sharing.stopPending" : "sharing.off");
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="radio"
          tone={shareUntil ? "success" : "neutral"}
          title={t("sharing.title")}
          detail={getDetail()}
          value={shareUntil !== null}
          onChange={() => (shareUntil ? stopSharing({ groupId, shareUntil }) : setIsChoosingDuration(true))}
        />
      </RowGroup>
      {status === "active" && locationFailure && (
        <Banner tone="warning" icon="map-pin" message={t(`common:location.failures.${locationFailure}`)} />
      )}
      {isChoosingDuration && <StartSharingSheet groupId={groupId} onClose={() => setIsChoosingDuration(false)} />}
    </>
  );
}
