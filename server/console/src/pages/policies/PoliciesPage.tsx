import type { ReactElement } from "react";
import { Plus, Search, Shield, Upload } from "react-feather";
import { api, readData } from "../../api/client";
import { Plate } from "../../components/Badge";
import { Button } from "../../components/Button";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { SearchInput } from "../../components/Filters";
import { Page } from "../../components/Page";
import { EmptyState } from "../../components/States";
import { formatMoney } from "../../format";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useUrlState } from "../../hooks/useUrlState";
import { ImportDrawer } from "./ImportDrawer";
import { COVERAGE_LABELS, formatPeriod, PolicyStatusBadge, type Policy } from "./labels";
import { NewPolicyDrawer } from "./NewPolicyDrawer";
import { PolicyDrawer } from "./PolicyDrawer";
import "./policies.css";

const COLUMNS: Column<Policy>[] = [
  { header: "Policy", renderCell: (policy) => <StackedCell title={policy.policyNumber} detail={policy.holderName} /> },
  { header: "Plate", renderCell: (policy) => <Plate plate={policy.plate} /> },
  { header: "Period", renderCell: (policy) => formatPeriod(policy.currentPeriod) },
  {
    header: "Coverage",
    isOptional: true,
    renderCell: ({ currentPeriod }) => (
      <StackedCell title={COVERAGE_LABELS[currentPeriod.coverage]} detail={formatMoney(currentPeriod.sumInsured)} />
    ),
  },
  { header: "App account", isOptional: true, renderCell: ({ account }) => account?.name ?? <small>Not linked</small> },
  { header: "Status", renderCell: (policy) => <PolicyStatusBadge status={policy.status} /> },
];

export function PoliciesPage(): ReactElement {
  const [search, setSearch] = useUrlState("search");
  const [policyId, setPolicyId] = useUrlState("policy");
  const [action, setAction] = useUrlState<"add" | "import">("action");
  const policies = usePagedQuery(["policies", search], (cursor) =>
    readData(api.GET("/staff/policies", { params: { query: { search, cursor } } })),
  );

  function openCreatedPolicy(id: string): void {
    setAction("");
    setPolicyId(id);
  }

  return (
    <Page
      title="Policies"
      description="The registry that the app checks when a driver links a policy or reports a claim."
      actions={
        <>
          <Button icon={Upload} onClick={() => setAction("import")}>
            Import CSV
          </Button>
          <Button variant="primary" icon={Plus} onClick={() => setAction("add")}>
            Add policy
          </Button>
        </>
      }
      toolbar={<SearchInput label="Search number, holder or plate" value={search} onChange={setSearch} />}
    >
      <DataTable
        label="Policies"
        source={policies}
        columns={COLUMNS}
        onOpen={(policy) => setPolicyId(policy.id)}
        emptyState={
          search ? (
            <EmptyState icon={Search} title="No policy matches">
              <p>Type a plate, or at least three characters of a number or name.</p>
            </EmptyState>
          ) : (
            <EmptyState icon={Shield} title="The registry is empty">
              <p>Add a policy or import a CSV file, so that drivers can link theirs.</p>
            </EmptyState>
          )
        }
      />
      {action === "add" && <NewPolicyDrawer onCreated={openCreatedPolicy} onClose={() => setAction("")} />}
      {action === "import" && <ImportDrawer onClose={() => setAction("")} />}
      {policyId && <PolicyDrawer id={policyId} onClose={() => setPolicyId("")} />}
    </Page>
  );
}
