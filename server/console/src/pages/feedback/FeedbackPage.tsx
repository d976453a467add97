import type { ReactElement } from "react";
import { MessageSquare } from "react-feather";
import { api, readData, type Schemas } from "../../api/client";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { SearchInput } from "../../components/Filters";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatDateTime } from "../../format";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useUrlState } from "../../hooks/useUrlState";
import { FeedbackDrawer } from "./FeedbackDrawer";
import "./feedback.css";

const COLUMNS: Column<Schemas["FeedbackEntry"]>[] = [
  {
    header: "Feedback",
    renderCell: ({ subject, text }) => (
      <StackedCell title={subject} detail={<span className="feedback-excerpt">{text}</span>} />
    ),
  },
  { header: "From", renderCell: ({ sender }) => <StackedCell title={sender.name} detail={sender.email} /> },
  { header: "Received", renderCell: ({ createdAt }) => formatDateTime(createdAt), isOptional: true },
];

export function FeedbackPage(): ReactElement {
  const [search, setSearch] = useUrlState("search");
  const [openId, setOpenId] = useUrlState("open");
  const source = usePagedQuery(["feedback", search], (cursor) =>
    readData(api.GET("/staff/feedback", { params: { query: { search, cursor } } })),
  );

  return (
    <Page
      title="Feedback"
      description="What drivers wrote from the app's Settings, newest first."
      toolbar={<SearchInput label="Search subject or text" value={search} onChange={setSearch} />}
    >
      <DataTable
        label="Feedback"
        source={source}
        columns={COLUMNS}
        onOpen={({ id }) => setOpenId(id)}
        emptyState={
          <EmptyState icon={MessageSquare} title={search ? "No feedback matches" : "No feedback yet"}>
            <p>{search ? "Try another word, or clear the search." : "What drivers send from the app appears here."}</p>
          </EmptyState>
        }
      />
      {openId && <FeedbackDrawer id={openId} onClose={() => setOpenId("")} />}
    </Page>
  );
}
