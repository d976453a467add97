import type { ReactElement, ReactNode } from "react";
import { CloudOff, type Icon } from "react-feather";
import { describeError } from "../api/errors";
import { Button } from "./Button";

export function EmptyState({
  icon: Icon,
  title,
  children,
}: {
  icon: Icon;
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <div className="empty-state">
      <span className="empty-icon tone-primary">
        <Icon size={28} aria-hidden />
      </span>
      <h2>{title}</h2>
      {children}
    </div>
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry(): unknown }): ReactElement {
  return (
    <EmptyState icon={CloudOff} title="This did not load">
      <p role="alert">{describeError(error)}</p>
      <Button onClick={() => onRetry()}>Retry</Button>
    </EmptyState>
  );
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <div className="skeleton-rows" role="status" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} />
      ))}
    </div>
  );
}

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <SkeletonRows />;
}
