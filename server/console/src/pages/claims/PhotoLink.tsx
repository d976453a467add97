import type { ReactElement } from "react";

/** A thumbnail that opens the full photo in a new tab. */
export function PhotoLink({ id, label }: { id: string; label: string }): ReactElement {
  return (
    <a className="claim-photo" href={`/staff/photos/${id}`} target="_blank" rel="noreferrer">
      <img src={`/staff/photos/${id}?size=thumbnail`} alt="" />
      <span>{label}</span>
    </a>
  );
}
