import type { ReactElement } from "react";
import { BookOpen, Plus } from "react-feather";
import { api, readData } from "../../api/client";
import { Button } from "../../components/Button";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { FilterChips, FilterSelect, SearchInput } from "../../components/Filters";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatDate, formatDateTime } from "../../format";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useUrlState } from "../../hooks/useUrlState";
import { EditContentDrawer, NewContentDrawer } from "./ContentDrawers";
import {
  KIND_LABELS,
  STATUS_LABELS,
  StatusBadge,
  type ContentItem,
  type ContentKind,
  type ContentStatus,
} from "./labels";
import "./content.css";

function describeKind({ kind, eventDate, city }: ContentItem): string {
  return [KIND_LABELS[kind], eventDate && formatDate(eventDate), city].filter(Boolean).join(" · ");
}

const COLUMNS: Column<ContentItem>[] = [
  {
    header: "Title",
    renderCell: (item) => (
      <StackedCell title={<span className="content-title">{item.title}</span>} detail={describeKind(item)} />
    ),
  },
  { header: "Status", renderCell: ({ status }) => <StatusBadge status={status} /> },
  { header: "Visible from", renderCell: ({ publishedAt }) => (publishedAt ? formatDateTime(publishedAt) : "—") },
  { header: "Expires", renderCell: ({ expiresAt }) => (expiresAt ? formatDateTime(expiresAt) : "—"), isOptional: true },
];

export function ContentPage(): ReactElement {
  const [kind, setKind] = useUrlState<ContentKind>("kind");
  const [status, setStatus] = useUrlState<ContentStatus>("status");
  const [search, setSearch] = useUrlState("search");
  const [openId, setOpenId] = useUrlState("item");
  const filters = { kind: kind || undefined, status: status || undefined, search };
  const source = usePagedQuery(["content", filters], (cursor) =>
    readData(api.GET("/staff/content", { params: { query: { ...filters, cursor } } })),
  );
  const isFiltered = Boolean(kind || status || search);
  const closeDrawer = (): void => setOpenId("");

  return (
    <Page
      title="Content"
      description="Inbox messages, news and events for every driver."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setOpenId("new")}>
          New item
        </Button>
      }
      toolbar={
        <>
          <SearchInput label="Search by title" value={search} onChange={setSearch} />
          <FilterChips label="Type" options={{ "": "All", ...KIND_LABELS }} value={kind} onChange={setKind} />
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
        label="Content"
        source={source}
        columns={COLUMNS}
        onOpen={({ id }) => setOpenId(id)}
        emptyState={
          <EmptyState icon={BookOpen} title={isFiltered ? "Nothing matches" : "No content yet"}>
            <p>{isFiltered ? "Change the search or the filters." : "Write a message, a news item or an event."}</p>
          </EmptyState>
        }
      />
      {openId === "new" && <NewContentDrawer defaultKind={kind || "message"} onClose={closeDrawer} />}
      {openId && openId !== "new" && <EditContentDrawer key={openId} id={openId} onClose={closeDrawer} />}
    </Page>
  );
}
