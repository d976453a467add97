import type { ReactElement } from "react";
import { FileText } from "react-feather";
import { api, readData, type Schemas } from "../../api/client";
import { Badge, Plate } from "../../components/Badge";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { FilterChips, FilterSelect, SearchInput } from "../../components/Filters";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatAge, formatDate } from "../../format";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useUrlState } from "../../hooks/useUrlState";
import { ClaimDrawer } from "./ClaimDrawer";
import { REFRESH_INTERVAL_MS } from "./claimQuery";
import "./claims.css";
import {
  ACTION_LABELS,
  ACTOR_LABELS,
  ClaimStatusBadge,
  INCIDENT_LABELS,
  STATUS_LABELS,
  type ClaimStatus,
} from "./labels";

type QueueItem = Schemas["ClaimQueueItem"];

const VIEW_LABELS = { "": "All", insurer: "Our turn", driver: "Driver", workshop: "Workshop", unread: "Unread" };

function Marks({ claim }: { claim: QueueItem }): ReactElement {
  return (
    <div className="claim-marks">
      {claim.unreadMessageCount > 0 && <Badge tone="primary">{claim.unreadMessageCount} unread</Badge>}
      {claim.hasInjuries && <Badge tone="danger">Injuries</Badge>}
      {claim.isLateNotice && <Badge tone="warning">Late notice</Badge>}
      {claim.hasSameDayClaim && <Badge tone="warning">Same-day claim</Badge>}
    </div>
  );
}

const COLUMNS: Column<QueueItem>[] = [
  {
    header: "Claim",
    renderCell: ({ claimNumber, type, incidentDate }) => (
      <StackedCell title={claimNumber} detail={`${INCIDENT_LABELS[type]} · ${formatDate(incidentDate)}`} />
    ),
  },
  {
    header: "Driver",
    renderCell: ({ claimantName, plate }) => <StackedCell title={claimantName} detail={<Plate plate={plate} />} />,
  },
  { header: "Status", renderCell: ({ status }) => <ClaimStatusBadge status={status} /> },
  {
    header: "Who acts next",
    renderCell: ({ nextActor, nextAction, waitingSince }) =>
      nextActor === "none" ? (
        <small>{ACTION_LABELS.none}</small>
      ) : (
        <StackedCell
          title={`${ACTOR_LABELS[nextActor]} · ${formatAge(waitingSince)}`}
          detail={ACTION_LABELS[nextAction]}
        />
      ),
  },
  { header: "Age", renderCell: ({ createdAt }) => formatAge(createdAt), isOptional: true },
  { header: "Marks", renderCell: (claim) => <Marks claim={claim} /> },
];

export function ClaimsPage(): ReactElement {
  const [search, setSearch] = useUrlState("search");
  const [status, setStatus] = useUrlState<ClaimStatus>("status");
  const [view, setView] = useUrlState<keyof typeof VIEW_LABELS>("view");
  const [claimId, setClaimId] = useUrlState("claim");

  const filter = {
    search: search || undefined,
    status: status || undefined,
    nextActor: view === "" || view === "unread" ? undefined : view,
    hasUnreadMessages: view === "unread" ? ("true" as const) : undefined,
  };
  const source = usePagedQuery(
    ["claims", filter],
    (cursor) => readData(api.GET("/staff/claims", { params: { query: { ...filter, cursor } } })),
    { refetchInterval: REFRESH_INTERVAL_MS },
  );

  return (
    <Page
      title="Claims"
      description="Open claims, longest wait first. A search also finds closed ones."
      toolbar={
        <>
          <SearchInput label="Search number, plate or name" value={search} onChange={setSearch} />
          <FilterChips label="Who acts next" options={VIEW_LABELS} value={view} onChange={setView} />
          <FilterSelect
            label="Status"
            options={{ "": "Any status", ...STATUS_LABELS }}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    >
      <DataTable
        label="Claims"
        source={source}
        columns={COLUMNS}
        onOpen={({ id }) => setClaimId(id)}
        emptyState={
          search || status || view ? (
            <EmptyState icon={FileText} title="No claim matches">
              <p>Change the search or a filter.</p>
            </EmptyState>
          ) : (
            <EmptyState icon={FileText} title="No open claims">
              <p>A claim appears here as soon as a driver reports it in the app.</p>
            </EmptyState>
          )
        }
      />
      {claimId && <ClaimDrawer key={claimId} id={claimId} onClose={() => setClaimId("")} />}
    </Page>
  );
}
