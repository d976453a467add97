import type { ReactElement } from "react";
import type { Schemas } from "../../api/client";
import { Plate, type Tone } from "../../components/Badge";
import { DataTable, StackedCell, type Column } from "../../components/DataTable";
import { EXTENSION_LABELS, formatPeriod, POLICY_ERROR_MESSAGES } from "./labels";

type Report = Schemas["PolicyImportReport"];
type Row = Schemas["PolicyImportRow"];
type Rejection = Schemas["PolicyImportRejection"];

const DATE_FORMAT = "Write a date such as 31/12/2027.";

const CSV_COLUMNS: Record<Rejection["column"], { label: string; format: string }> = {
  policyNumber: { label: "Policy number", format: "Write a number such as KMD-2027-0001." },
  holderName: { label: "Holder", format: "Write a name of up to 120 characters." },
  plate: { label: "Plate", format: "Write a plate such as B 1234 ABC." },
  startDate: { label: "Start date", format: DATE_FORMAT },
  endDate: { label: "End date", format: DATE_FORMAT },
  coverage: { label: "Coverage", format: "Write Comprehensive or Total loss only." },
  sumInsured: { label: "Sum insured", format: "Write an amount of at least 1.000.000." },
  deductible: { label: "Own risk", format: "Write an amount such as 300.000, or 0." },
  extensions: { label: "Extensions", format: `Use these names: ${Object.values(EXTENSION_LABELS).join(", ")}.` },
};

const REJECTION_MESSAGES: Record<string, string | undefined> = {
  ...POLICY_ERROR_MESSAGES,
  period_overlap: "This policy has periods that repeat or overlap, in the file or with the registry.",
  extra_cell: "The row has more cells than the header.",
  exponent_notation: "Excel shortened this number. Format the column as Text and enter it again.",
  not_utf8: "A letter cannot be read. Save the file as CSV UTF-8.",
};

const COUNT_TILES: { outcome: keyof Report["counts"]; label: string; tone: Tone }[] = [
  { outcome: "added", label: "Added", tone: "success" },
  { outcome: "changed", label: "Changed", tone: "primary" },
  { outcome: "unchanged", label: "Unchanged", tone: "neutral" },
  { outcome: "rejected", label: "Rejected", tone: "danger" },
];

const ADDED_COLUMNS: Column<Row>[] = [
  { header: "Row", renderCell: (row) => row.rowNumber },
  { header: "Policy", renderCell: (row) => <StackedCell title={row.policyNumber} detail={row.holderName} /> },
  { header: "Plate", renderCell: (row) => <Plate plate={row.plate} /> },
  { header: "Period", renderCell: formatPeriod },
];

function describeChanges({ isNewPeriod, changedColumns }: Row): string {
  const labels = changedColumns.map((column) => CSV_COLUMNS[column].label);
  return (isNewPeriod ? ["New period", ...labels] : labels).join(", ");
}

const CHANGED_COLUMNS: Column<Row>[] = [...ADDED_COLUMNS, { header: "Changes", renderCell: describeChanges }];

const REJECTED_COLUMNS: Column<Rejection>[] = [
  { header: "Row", renderCell: (rejection) => rejection.rowNumber },
  {
    header: "Column",
    renderCell: ({ column, value }) => <StackedCell title={CSV_COLUMNS[column].label} detail={value || "Empty"} />,
  },
  { header: "Problem", renderCell: ({ column, code }) => REJECTION_MESSAGES[code] ?? CSV_COLUMNS[column].format },
];

export function formatRowCount(rowCount: number): string {
  return `${rowCount.toLocaleString("en-US")} ${rowCount === 1 ? "row" : "rows"}`;
}

interface RowTableProps<Item> {
  title: string;
  rows: Item[];
  totalCount: number;
  columns: Column<Item>[];
}

function RowTable<Item extends { rowNumber: number }>({
  title,
  rows,
  totalCount,
  columns,
}: RowTableProps<Item>): ReactElement | null {
  if (totalCount === 0) return null;
  const items = rows.map((row) => ({ ...row, id: String(row.rowNumber) }));
  return (
    <section className="drawer-section">
      <h3>{totalCount > rows.length ? `${title} (first ${rows.length})` : title}</h3>
      <DataTable<(typeof items)[number]>
        label={title}
        source={{ items, error: null, refetch: () => undefined }}
        columns={columns}
        emptyState={null}
      />
    </section>
  );
}

export function ImportReport({ report: { counts, added, changed, rejected } }: { report: Report }): ReactElement {
  return (
    <>
      <dl className="import-counts">
        {COUNT_TILES.map(({ outcome, label, tone }) => (
          <div key={outcome} className={`tone-${counts[outcome] > 0 ? tone : "neutral"}`}>
            <dt>{label}</dt>
            <dd>{counts[outcome].toLocaleString("en-US")}</dd>
          </div>
        ))}
      </dl>
      <RowTable title="Rejected rows" rows={rejected} totalCount={counts.rejected} columns={REJECTED_COLUMNS} />
      <RowTable title="Changed rows" rows={changed} totalCount={counts.changed} columns={CHANGED_COLUMNS} />
      <RowTable title="Added rows" rows={added} totalCount={counts.added} columns={ADDED_COLUMNS} />
    </>
  );
}
