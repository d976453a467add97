import type { ReactElement } from "react";
import { Truck } from "react-feather";
import { api, readData } from "../../api/client";
import { Badge, Plate } from "../../components/Badge";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { FilterChips, SearchInput } from "../../components/Filters";
import { MapLink } from "../../components/MapLink";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatAge, formatDateTime, formatPhone, formatTime } from "../../format";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useUrlState } from "../../hooks/useUrlState";
import { describeAccuracy, PROBLEM_LABELS, REFRESH_INTERVAL_MS, StateBadges, type QueueItem } from "./display";
import { RequestDrawer } from "./RequestDrawer";

const FILTER_LABELS = { "": "Open", unassigned: "Unassigned", finished: "Finished" };

const EMPTY_TITLES = {
  "": "No driver is waiting",
  unassigned: "Every request has a unit",
  finished: "No finished requests yet",
};

/** Numbers are shown with separators and stored without them. */
function removePhoneSeparators(search: string): string {
  return /^[\d\s()+-]+$/.test(search) ? search.replace(/[\s()-]/g, "") : search;
}

function describeRequestTime({ state, createdAt }: QueueItem): string {
  return state === "done" || state === "cancelled" ? formatDateTime(createdAt) : `${formatAge(createdAt)} ago`;
}

const COLUMNS: Column<QueueItem>[] = [
  {
    header: "Problem",
    renderCell: (request) => (
      <StackedCell title={PROBLEM_LABELS[request.problem]} detail={describeRequestTime(request)} />
    ),
  },
  { header: "State", renderCell: (request) => <StateBadges request={request} /> },
  {
    header: "Driver",
    renderCell: ({ driverName, callbackPhone }) => (
      <StackedCell title={driverName} detail={formatPhone(callbackPhone)} />
    ),
  },
  {
    header: "Vehicle and policy",
    renderCell: ({ vehiclePlate, policyNumber, isPlateMismatch }) => (
      <span className="stacked-cell">
        <Plate plate={vehiclePlate} />
        <small>{policyNumber}</small>
        {isPlateMismatch && <Badge tone="warning">Not the policy’s plate</Badge>}
      </span>
    ),
  },
  {
    header: "Location",
    isOptional: true,
    renderCell: (request) => (
      <StackedCell title={<MapLink lat={request.lat} lng={request.lng} />} detail={describeAccuracy(request)} />
    ),
  },
  {
    header: "Unit",
    renderCell: ({ unitName, etaAt }) =>
      unitName ? <StackedCell title={unitName} detail={etaAt && `ETA ${formatTime(etaAt)}`} /> : <small>None</small>,
  },
];

export function RoadsidePage(): ReactElement {
  const [filter, setFilter] = useUrlState<"unassigned" | "finished">("filter");
  const [search, setSearch] = useUrlState("search");
  const [requestId, setRequestId] = useUrlState("request");
  const source = usePagedQuery(
    ["roadsideQueue", filter, search],
    (cursor) =>
      readData(
        api.GET("/staff/roadside-requests", {
          params: { query: { filter: filter || "open", search: removePhoneSeparators(search), cursor } },
        }),
      ),
    { refetchInterval: REFRESH_INTERVAL_MS },
  );

  return (
    <Page
      title="Roadside"
      description="Open requests show the longest wait first. The list refreshes by itself."
      toolbar={
        <>
          <SearchInput label="Search name, plate or phone" value={search} onChange={setSearch} />
          <FilterChips label="Requests" options={FILTER_LABELS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <DataTable
        label="Roadside requests"
        source={source}
        columns={COLUMNS}
        onOpen={({ id }) => setRequestId(id)}
        emptyState={
          <EmptyState icon={Truck} title={search ? "No request matches" : EMPTY_TITLES[filter]}>
            <p>{search ? "Try another search or filter." : "Requests appear here as they come in."}</p>
          </EmptyState>
        }
      />
      {requestId && <RequestDrawer requestId={requestId} onClose={() => setRequestId("")} />}
    </Page>
  );
}
