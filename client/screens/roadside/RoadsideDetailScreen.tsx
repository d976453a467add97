import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getRegionAround, MapPin } from "@/components/AppMap";
import { PlateBadge } from "@/components/Badge";
import { NotificationPermissionBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CallAssistanceButton } from "@/components/CallButton";
import { formatCoordinates } from "@/components/LocationPicker";
import { MapScreen } from "@/components/MapScreen";
import { Row, RowGroup } from "@/components/Row";
import { ConfirmSheet } from "@/components/Sheet";
import { QueryPlaceholder, Skeleton } from "@/components/States";
import { useCancelRoadsideRequest, useRoadsideRequest, type RoadsideRequest } from "@/hooks/queries/roadside";
import { useServerNow } from "@/hooks/useServerNow";
import { isRequestStale } from "@/lib/domain/roadsideProgress";
import { formatPhone } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { PROBLEM_APPEARANCES } from "./appearance";
import { RequestStatus } from "./RequestStatus";

function CancelRequestButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation("roadside");
  const cancellation = useCancelRoadsideRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <Button label={t("cancel.action")} variant="surface" isCompact onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("cancel.title")}
        message={t("cancel.message")}
        confirmLabel={t("cancel.confirm")}
        cancelLabel={t("cancel.keep")}
        isBusy={cancellation.isPending}
        onConfirm={() => cancellation.mutate(requestId, { onSettled: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}

function RequestRows({ request }: { request: RoadsideRequest }): ReactElement {
  const { t } = useTranslation("roadside");
  const { problem, unitName, note, cancelReason } = request;
  return (
    <RowGroup>
      {cancelReason && <Row icon="message-square" tone="warning" title={cancelReason} detail={t("live.reason")} />}
      {unitName && <Row icon="truck" title={unitName} detail={t("live.unit")} />}
      <Row
        {...PROBLEM_APPEARANCES[problem]}
        title={t(`problems.${problem}`)}
        detail={request.vehicleName}
        trailing={<PlateBadge plate={request.vehiclePlate} />}
      />
      <Row
        icon="map-pin"
        tone="danger"
        title={note ?? formatCoordinates(request)}
        detail={note ? formatCoordinates(request) : t("live.location")}
      />
      {request.state === "pending" && (
        <Row
          icon="phone-incoming"
          tone="success"
          title={formatPhone(request.callbackPhone)}
          detail={t("live.callback")}
        />
      )}
    </RowGroup>
  );
}

export function RoadsideDetailScreen({ route }: ScreenProps<"RoadsideDetail">): ReactElement {
  const { t } = useTranslation("roadside");
  const query = useRoadsideRequest(route.params.requestId);
  const request = query.data;
  const now = useServerNow(request?.serverTime, query.dataUpdatedAt);

  if (!request) {
    return (
      <MapScreen footer={<CallAssistanceButton />}>
        <QueryPlaceholder query={query} skeleton={<Skeleton hasSummary rowCount={2} />} />
      </MapScreen>
    );
  }

  const marker = { id: request.id, lat: request.lat, lng: request.lng, label: t("live.location"), content: <MapPin /> };
  return (
    <MapScreen
      map={{ region: getRegionAround(request), markers: [marker] }}
      footer={
        <>
          {request.isCancellable && <CancelRequestButton requestId={request.id} />}
          <CallAssistanceButton />
        </>
      }
    >
      <RequestStatus request={request} now={now} />
      {isRequestStale(request, now) && (
        <RowGroup>
          <Row icon="clock" tone="warning" title={t("live.staleTitle")} detail={t("live.staleMessage")} />
        </RowGroup>
      )}
      <OfflineBanner message={t("live.offline")} />
      <RequestRows request={request} />
      {request.state === "pending" && <NotificationPermissionBanner message={t("live.notifications")} />}
    </MapScreen>
  );
}
