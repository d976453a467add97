import type { ReactElement, ReactNode } from "react";
import { CloudOff, Slash, type Icon } from "react-feather";
import { describeError, isNotFound } from "../api/errors";
import { Button } from "./Button";
import { ErrorNotice } from "./Notice";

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
  /** Why the record can be gone. */
  notFoundMessage?: string;
  children(data: Data): ReactNode;
}

export function QueryContent<Data>({
  query: { data, error, refetch },
  notFoundMessage = "It was deleted, or the link is wrong.",
  children,
}: QueryContentProps<Data>): ReactElement {
  if (isNotFound(error)) {
    return (
      <EmptyState icon={Slash} title="This no longer exists">
        <p role="alert">{notFoundMessage}</p>
      </EmptyState>
    );
  }
  if (data === undefined) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
  return (
    <>
      <ErrorNotice error={error} />
      {children(data)}
    </>
  );
}
