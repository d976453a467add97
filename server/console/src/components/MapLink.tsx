import type { ReactElement } from "react";

export function MapLink({ lat, lng }: { lat: number; lng: number }): ReactElement {
  return (
    <a href={`https://www.google.com/maps?q=${lat},${lng}`} target="_blank" rel="noreferrer">
      {lat.toFixed(5)}, {lng.toFixed(5)}
    </a>
  );
}
