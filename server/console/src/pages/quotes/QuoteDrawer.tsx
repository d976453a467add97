import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api, readData } from "../../api/client";
import { Plate } from "../../components/Badge";
import { DetailList, Drawer, DrawerSection } from "../../components/Drawer";
import { Notice } from "../../components/Notice";
import { PhoneLink } from "../../components/PhoneLink";
import { QueryContent } from "../../components/States";
import { Timeline } from "../../components/Timeline";
import { formatMoney } from "../../format";
import { COVERAGE_LABELS } from "../policies/labels";
import { EVENT_LABELS, formatRange, QuoteBadge, type QuoteDetail } from "./labels";
import { QuoteActions } from "./QuoteActions";

function QuoteSections({ quote }: { quote: QuoteDetail }): ReactElement {
  const history = quote.events.map(({ type, premiumOffer, staffName, at, note }) => ({
    title: premiumOffer ? `${EVENT_LABELS[type].label} ${formatMoney(premiumOffer)}` : EVENT_LABELS[type].label,
    actorName: staffName ?? quote.driverName,
    at,
    note,
  }));

  return (
    <>
      {quote.state === "offered" && quote.driverResponse && (
        <Notice tone="accent">The driver wants a call about this offer. Close the quote when you have finished.</Notice>
      )}
      <DrawerSection title="Request">
        <DetailList
          details={{
            Vehicle: `${quote.make} ${quote.model} ${quote.year}`,
            Coverage: COVERAGE_LABELS[quote.coverage],
            "Sum insured": formatMoney(quote.sumInsured),
            "Regulator's range": formatRange(quote.estimate),
            City: quote.city,
            Phone: <PhoneLink phone={quote.phone} />,
            "E-mail": quote.driverEmail,
          }}
        />
      </DrawerSection>
      <QuoteActions quote={quote} />
      <DrawerSection title="History">
        <Timeline entries={history} />
      </DrawerSection>
    </>
  );
}

export function QuoteDrawer({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const query = useQuery({
    queryKey: ["quote", id],
    queryFn: () => readData(api.GET("/staff/quotes/{id}", { params: { path: { id } } })),
    // A background refetch would advance the version under an open form and hide a conflict.
    refetchOnWindowFocus: false,
  });

  return (
    <Drawer
      title={query.data?.driverName ?? "Quote"}
      subtitle={
        query.data && (
          <>
            <Plate plate={query.data.plate} />
            <QuoteBadge quote={query.data} />
          </>
        )
      }
      onClose={onClose}
    >
      <QueryContent query={query}>{(quote) => <QuoteSections quote={quote} />}</QueryContent>
    </Drawer>
  );
}
