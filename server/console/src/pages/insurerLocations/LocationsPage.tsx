import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { MapPin, Plus } from "react-feather";
import { api, readData } from "../../api/client";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { FilterChips, SearchInput } from "../../components/Filters";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatPhone } from "../../format";
import { useUrlState } from "../../hooks/useUrlState";
import { KIND_LABELS, type InsurerLocation } from "./labels";
import { LocationDrawer } from "./LocationDrawer";

const COLUMNS: Column<InsurerLocation>[] = [
  { header: "Location", renderCell: ({ name, address }) => <StackedCell title={name} detail={address} /> },
  { header: "Type", renderCell: ({ kind }) => KIND_LABELS[kind] },
  { header: "Phone", renderCell: ({ phone }) => (phone ? formatPhone(phone) : "—"), isOptional: true },
  { header: "Time zone", renderCell: ({ timeZone }) => timeZone, isOptional: true },
  {
    header: "Status",
    renderCell: ({ isArchived }) => (isArchived ? <Badge>Archived</Badge> : <Badge tone="success">Open</Badge>),
  },
];

export function LocationsPage(): ReactElement {
  const [kind, setKind] = useUrlState<InsurerLocation["kind"]>("kind");
  const [search, setSearch] = useUrlState("search");
  const [openId, setOpenId] = useUrlState("location");
  const { data, error, refetch } = useQuery({
    queryKey: ["insurerLocations"],
    queryFn: () => readData(api.GET("/staff/locations", { params: { query: { status: "all" } } })),
  });
  const items = data
    ?.filter((location) => !kind || location.kind === kind)
    .filter(({ name, address }) => `${name} ${address}`.toLowerCase().includes(search.trim().toLowerCase()));
  const openLocation = data?.find(({ id }) => id === openId);

  return (
    <Page
      title="Locations"
      description="Branches and service centers appear in Nearby. Surveys and repairs take place at these locations."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setOpenId("new")}>
          Add location
        </Button>
      }
      toolbar={
        <>
          <SearchInput label="Search by name or address" value={search} onChange={setSearch} />
          <FilterChips label="Type" options={{ "": "All", ...KIND_LABELS }} value={kind} onChange={setKind} />
        </>
      }
    >
      <DataTable
        label="Locations"
        source={{ items, error, refetch }}
        columns={COLUMNS}
        onOpen={({ id }) => setOpenId(id)}
        emptyState={
          <EmptyState icon={MapPin} title={data?.length ? "No location matches" : "No locations yet"}>
            <p>{data?.length ? "Change the search or the type." : "Add a branch, then create its survey slots."}</p>
          </EmptyState>
        }
      />
      {(openId === "new" || openLocation) && (
        <LocationDrawer key={openId} initialLocation={openLocation} onClose={() => setOpenId("")} />
      )}
    </Page>
  );
}
