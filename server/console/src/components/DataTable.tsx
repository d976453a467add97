import type { KeyboardEvent, ReactElement, ReactNode } from "react";
import type { Pager, TableSource } from "../hooks/usePagedQuery";
import { Button } from "./Button";
import { ErrorNotice } from "./Notice";
import { ErrorState, SkeletonRows } from "./States";

export interface Column<Item> {
  header: string;
  renderCell(item: Item): ReactNode;
  /** Hidden at tablet width. */
  isOptional?: boolean;
}

interface DataTableProps<Item> {
  label: string;
  source: TableSource<Item>;
  columns: Column<Item>[];
  emptyState: ReactNode;
  /** Makes the first cell a button, and the whole row clickable. */
  onOpen?(item: Item): void;
}

function moveRowFocus(event: KeyboardEvent<HTMLButtonElement>): void {
  const row = event.currentTarget.closest("tr");
  const targetRow = { ArrowDown: row?.nextElementSibling, ArrowUp: row?.previousElementSibling }[event.key];
  if (!targetRow) return;
  event.preventDefault();
  targetRow.querySelector("button")?.focus();
}

function PagerControls({ pager }: { pager: Pager }): ReactElement | null {
  if (!pager.showPreviousPage && !pager.showNextPage) return null;
  return (
    <nav className="row pager" aria-label="Pages">
      <span>Page {pager.pageNumber}</span>
      <Button disabled={!pager.showPreviousPage} onClick={pager.showPreviousPage}>
        Previous
      </Button>
      <Button disabled={!pager.showNextPage} onClick={pager.showNextPage}>
        Next
      </Button>
    </nav>
  );
}

export function DataTable<Item extends { id: string }>({
  label,
  source,
  columns,
  emptyState,
  onOpen,
}: DataTableProps<Item>): ReactElement {
  const { items, error, refetch, pager } = source;
  if (!items)
    return <div className="card">{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}</div>;

  const renderRow = (item: Item): ReactElement => (
    <tr key={item.id} className={onOpen && "clickable"} onClick={() => onOpen?.(item)}>
      {columns.map(({ header, renderCell, isOptional }, index) => (
        <td key={header} className={isOptional ? "optional" : undefined}>
          {index === 0 && onOpen ? (
            <button type="button" className="row-button" onKeyDown={moveRowFocus}>
              {renderCell(item)}
            </button>
          ) : (
            renderCell(item)
          )}
        </td>
      ))}
    </tr>
  );

  return (
    <>
      <ErrorNotice error={error} />
      <div className="card table-card">
        {items.length === 0 ? (
          emptyState
        ) : (
          <table aria-label={label}>
            <thead>
              <tr>
                {columns.map(({ header, isOptional }) => (
                  <th key={header} scope="col" className={isOptional ? "optional" : undefined}>
                    {header}
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>{items.map(renderRow)}</tbody>
          </table>
        )}
      </div>
      {pager && <PagerControls pager={pager} />}
    </>
  );
}

/** A cell with a main line and a secondary line. */
export function StackedCell({ title, detail }: { title: ReactNode; detail: ReactNode }): ReactElement {
  return (
    <span className="stacked-cell">
      <strong>{title}</strong>
      <small>{detail}</small>
    </span>
  );
}
