import type { ReactElement, ReactNode } from "react";
import { formatDateTime } from "../format";

export interface TimelineEntry {
  title: string;
  at: string;
  actorName: string;
  note?: ReactNode;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <ol className="timeline">
      {entries.map(({ title, at, actorName, note }, index) => (
        <li key={index}>
          <strong>{title}</strong>
          <small>
            {formatDateTime(at)} · {actorName}
          </small>
          {note && <p className="user-text">{note}</p>}
        </li>
      ))}
    </ol>
  );
}
