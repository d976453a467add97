import type { ReactElement, ReactNode } from "react";
import { Calendar, Plus } from "react-feather";
import { api, readData, type Schemas } from "../../api/client";
import { Badge, Plate } from "../../components/Badge";
import { Button } from "../../components/Button";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { FilterSelect } from "../../components/Filters";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatTime } from "../../format";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useUrlState } from "../../hooks/useUrlState";
import { formatDay, getToday } from "./dates";
import { SlotBatchDrawer } from "./SlotBatchDrawer";
import { SlotBadge, SlotDrawer } from "./SlotDrawer";
import { useLocationOptions } from "./useLocationOptions";
import { WeekStrip } from "./WeekStrip";
import "./surveySlots.css";

type Slot = Schemas["StaffSurveySlot"];

const PAGE_SIZE = 50;
const NEW_SLOTS = "new";

function renderBookings({ bookings }: Slot): ReactNode {
  if (bookings.length === 0) return <small>None</small>;
  return (
    <span className="stacked-cell">
      {bookings.map(({ claimId, claimantName, plate, viaApp }) => (
        <span key={claimId} className="row">
          <Plate plate={plate} />
          {claimantName}
          {viaApp && <Badge tone="warning">Priority</Badge>}
        </span>
      ))}
    </span>
  );
}

const COLUMNS: Column<Slot>[] = [
  { header: "Time", renderCell: ({ start, location }) => <strong>{formatTime(start, location.timeZone)}</strong> },
  { header: "Location", renderCell: ({ location }) => <StackedCell title={location.name} detail={location.address} /> },
  { header: "Bookings", renderCell: renderBookings },
  { header: "Seats", renderCell: (slot) => <SlotBadge slot={slot} /> },
];

export function SurveySlotsPage(): ReactElement {
  const [dateParameter, setDate] = useUrlState("date");
  const [locationId, setLocationId] = useUrlState("location");
  const [openSlotId, setOpenSlotId] = useUrlState("slot");
  const locationOptions = useLocationOptions();
  const date = Number.isNaN(Date.parse(dateParameter)) ? getToday() : dateParameter;
  const filter = { date, locationId: locationId || undefined };
  const slots = usePagedQuery(["surveySlots", filter], (cursor) =>
    readData(api.GET("/staff/survey-slots", { params: { query: { ...filter, cursor, limit: PAGE_SIZE } } })),
  );
  const openSlot = slots.items?.find(({ id }) => id === openSlotId);
  const closeDrawer = (): void => setOpenSlotId("");

  function showCreatedSlots(createdLocationId: string, startDate: string): void {
    setLocationId(createdLocationId);
    setDate(startDate);
    closeDrawer();
  }

  return (
    <Page
      title="Survey slots"
      description="Each day's surveys. Claims reported in the app have priority."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setOpenSlotId(NEW_SLOTS)}>
          Create slots
        </Button>
      }
      toolbar={
        <>
          <FilterSelect
            label="Filter by location"
            options={{ "": "All locations", ...locationOptions }}
            value={locationId}
            onChange={setLocationId}
          />
          <input
            type="date"
            className="filter-select"
            aria-label="Date"
            value={date}
            onChange={(event) => setDate(event.target.value)}
          />
          <Button onClick={() => setDate("")}>Today</Button>
        </>
      }
    >
      <WeekStrip {...filter} onSelect={setDate} />
      <DataTable
        label="Survey slots"
        source={slots}
        columns={COLUMNS}
        onOpen={({ id }) => setOpenSlotId(id)}
        emptyState={
          <EmptyState icon={Calendar} title={`No slots on ${formatDay(date)}`}>
            <p>Choose another day, or create slots for a range of dates.</p>
          </EmptyState>
        }
      />
      {openSlotId === NEW_SLOTS && (
        <SlotBatchDrawer locationId={locationId} onCreated={showCreatedSlots} onClose={closeDrawer} />
      )}
      {openSlot && <SlotDrawer slot={openSlot} onClose={closeDrawer} />}
    </Page>
  );
}
