import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api, readData } from "../../api/client";
import { isNotFound } from "../../api/errors";
import { Plate } from "../../components/Badge";
import { DetailList, Drawer, DrawerSection } from "../../components/Drawer";
import { MapLink } from "../../components/MapLink";
import { Notice } from "../../components/Notice";
import { PhoneLink } from "../../components/PhoneLink";
import { QueryContent } from "../../components/States";
import { Timeline, type TimelineEntry } from "../../components/Timeline";
import { formatAge, formatTime } from "../../format";
import { DispatchPanel } from "./DispatchPanel";
import { describeAccuracy, PROBLEM_LABELS, REFRESH_INTERVAL_MS, StateBadges, type QueueDetail } from "./display";

type RequestEvent = QueueDetail["events"][number];

const EVENT_TITLES: Record<RequestEvent["type"], string> = {
  request: "Requested",
  assign: "Assigned",
  reassign: "Reassigned",
  update_eta: "ETA updated",
  depart: "On the way",
  arrive: "On site",
  complete: "Done",
  cancel: "Cancelled",
};

function toTimelineEntry({ type, at, unitName, etaMinutes, reason, staffName }: RequestEvent): TimelineEntry {
  const note = [unitName, etaMinutes && `ETA ${etaMinutes} min`, reason].filter(Boolean).join(" · ");
  return { title: EVENT_TITLES[type], at, actorName: staffName ?? "Driver", note };
}

function RequestDetails({ request }: { request: QueueDetail }): ReactElement {
  const { callbackPhone, unitName, etaAt } = request;
  return (
    <>
      {request.isStale && (
        <Notice tone="warning">
          No update for {formatAge(request.updatedAt)}. The driver sees “Waiting for update”.
        </Notice>
      )}
      {request.isPlateMismatch && (
        <Notice tone="warning">
          The policy covers {request.policyPlate}, but the driver is in {request.vehiclePlate}.
        </Notice>
      )}
      <DrawerSection title="Request">
        <DetailList
          details={{
            Driver: request.driverName,
            "Callback number": <PhoneLink phone={callbackPhone} />,
            Vehicle: (
              <>
                {request.vehicleName} <Plate plate={request.vehiclePlate} />
              </>
            ),
            Policy: request.policyNumber,
            Location: <MapLink lat={request.lat} lng={request.lng} />,
            Accuracy: describeAccuracy(request),
            Note: request.note,
            Unit: unitName,
            ETA: etaAt && formatTime(etaAt),
          }}
        />
      </DrawerSection>
      <DispatchPanel request={request} />
      <DrawerSection title="History">
        <Timeline entries={request.events.map(toTimelineEntry)} />
      </DrawerSection>
    </>
  );
}

export function RequestDrawer({ requestId, onClose }: { requestId: string; onClose(): void }): ReactElement {
  const query = useQuery({
    queryKey: ["roadsideRequest", requestId],
    queryFn: () => readData(api.GET("/staff/roadside-requests/{id}", { params: { path: { id: requestId } } })),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const request = isNotFound(query.error) ? undefined : query.data;

  return (
    <Drawer
      title={request ? PROBLEM_LABELS[request.problem] : "Roadside request"}
      subtitle={request && <StateBadges request={request} />}
      onClose={onClose}
    >
      <QueryContent
        query={query}
        notFoundMessage="The driver deleted their account, which removes their requests. No unit is needed."
      >
        {(loadedRequest) => <RequestDetails request={loadedRequest} />}
      </QueryContent>
    </Drawer>
  );
}
