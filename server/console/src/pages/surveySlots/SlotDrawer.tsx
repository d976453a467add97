import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Link } from "react-router";
import { api, readData, type Schemas } from "../../api/client";
import { Badge, Plate } from "../../components/Badge";
import { Button } from "../../components/Button";
import { ConfirmButton } from "../../components/ConfirmButton";
import { DetailList, Drawer, DrawerSection } from "../../components/Drawer";
import { ErrorNotice } from "../../components/Notice";
import { PhoneLink } from "../../components/PhoneLink";
import { useToast } from "../../components/Toast";
import { formatDateTime } from "../../format";

type Slot = Schemas["StaffSurveySlot"];

export function SlotBadge({ slot }: { slot: Slot }): ReactElement {
  const freeSeatCount = slot.capacity - slot.booked;
  if (slot.isCancelled) return <Badge tone="danger">Cancelled</Badge>;
  if (slot.hasStarted) return <Badge>Past</Badge>;
  return freeSeatCount === 0 ? <Badge tone="warning">Full</Badge> : <Badge tone="success">{freeSeatCount} free</Badge>;
}

function Cancellation({ slot }: { slot: Slot }): ReactElement {
  const showToast = useToast();
  const path = "/staff/survey-slots/{id}/cancellation";
  const options = { params: { path: { id: slot.id } } };
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (slot.isCancelled) await readData(api.DELETE(path, options));
      else await readData(api.PUT(path, options));
      showToast(slot.isCancelled ? "Slot reopened." : "Slot cancelled.");
    },
  });

  return (
    <DrawerSection title="Availability">
      <p>
        {slot.isCancelled
          ? "Drivers cannot book this slot. Reopening it does not restore earlier bookings."
          : "If you cancel this slot, each booked driver is notified and asked to book again."}
      </p>
      <ErrorNotice error={error} messages={{ slot_started: "This slot has already started." }} />
      <div className="row">
        {slot.isCancelled ? (
          <Button isBusy={isPending} onClick={() => mutate()}>
            Reopen slot
          </Button>
        ) : (
          <ConfirmButton
            label="Cancel slot"
            question="Cancel this slot?"
            isBusy={isPending}
            onConfirm={() => mutate()}
          />
        )}
      </div>
    </DrawerSection>
  );
}

export function SlotDrawer({ slot, onClose }: { slot: Slot; onClose(): void }): ReactElement {
  const { location, bookings } = slot;
  return (
    <Drawer
      title={formatDateTime(slot.start, location.timeZone)}
      subtitle={<SlotBadge slot={slot} />}
      onClose={onClose}
    >
      <DrawerSection title="Slot">
        <DetailList
          details={{ Location: location.name, Address: location.address, Booked: `${slot.booked} of ${slot.capacity}` }}
        />
      </DrawerSection>
      <DrawerSection title="Bookings">
        {bookings.length === 0 && <p>Nobody is booked into this slot.</p>}
        {bookings.map((booking) => (
          <div key={booking.claimId} className="stacked-cell">
            <span className="row">
              <strong>{booking.claimantName}</strong>
              <Plate plate={booking.plate} />
              {booking.viaApp && <Badge tone="warning">Priority</Badge>}
            </span>
            <span className="row">
              <Link to={`/claims?claim=${booking.claimId}`}>{booking.claimNumber}</Link>
              <PhoneLink phone={booking.claimantPhone} />
            </span>
          </div>
        ))}
      </DrawerSection>
      {!slot.hasStarted && <Cancellation slot={slot} />}
    </Drawer>
  );
}
