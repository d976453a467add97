import type { ReactElement } from "react";
import { Tag } from "react-feather";
import { api, readData, type Schemas } from "../../api/client";
import { Plate } from "../../components/Badge";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { FilterChips, SearchInput } from "../../components/Filters";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatAge, formatMoney } from "../../format";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useUrlState } from "../../hooks/useUrlState";
import { COVERAGE_LABELS } from "../policies/labels";
import { QuoteBadge } from "./labels";
import { QuoteDrawer } from "./QuoteDrawer";

const REFRESH_INTERVAL_MS = 10_000;

const QUEUE_LABELS = { "": "To do", offered: "Offered", closed: "Closed", all: "All" };

const COLUMNS: Column<Schemas["StaffQuote"]>[] = [
  { header: "Driver", renderCell: (quote) => <StackedCell title={quote.driverName} detail={quote.city} /> },
  {
    header: "Vehicle",
    renderCell: ({ make, model, year, plate }) => (
      <StackedCell title={`${make} ${model} ${year}`} detail={<Plate plate={plate} />} />
    ),
  },
  {
    header: "Coverage",
    renderCell: (quote) => (
      <StackedCell title={COVERAGE_LABELS[quote.coverage]} detail={formatMoney(quote.sumInsured)} />
    ),
  },
  {
    header: "Offer",
    isOptional: true,
    renderCell: ({ premiumOffer }) => (premiumOffer ? formatMoney(premiumOffer) : "—"),
  },
  { header: "Age", renderCell: (quote) => formatAge(quote.createdAt) },
  { header: "Status", renderCell: (quote) => <QuoteBadge quote={quote} /> },
];

export function QuotesPage(): ReactElement {
  const [search, setSearch] = useUrlState("search");
  const [queue, setQueue] = useUrlState<keyof typeof QUEUE_LABELS>("queue");
  const [quoteId, setQuoteId] = useUrlState("quote");
  const quotes = usePagedQuery(
    ["quotes", queue, search],
    (cursor) =>
      readData(api.GET("/staff/quotes", { params: { query: { queue: queue || "awaiting_staff", search, cursor } } })),
    { refetchInterval: REFRESH_INTERVAL_MS },
  );

  return (
    <Page
      title="Quotes"
      description="Requests that need an offer, and drivers who want a call, oldest first."
      toolbar={
        <>
          <SearchInput label="Search driver or plate" value={search} onChange={setSearch} />
          <FilterChips label="Queue" options={QUEUE_LABELS} value={queue} onChange={setQueue} />
        </>
      }
    >
      <DataTable
        label="Quotes"
        source={quotes}
        columns={COLUMNS}
        onOpen={(quote) => setQuoteId(quote.id)}
        emptyState={
          <EmptyState icon={Tag} title={search ? "No quote matches" : "No quotes here"}>
            <p>
              {search
                ? "Type a plate or at least three letters of a name, or look under All."
                : "Requests from the app appear under To do."}
            </p>
          </EmptyState>
        }
      />
      {quoteId && <QuoteDrawer id={quoteId} onClose={() => setQuoteId("")} />}
    </Page>
  );
}
