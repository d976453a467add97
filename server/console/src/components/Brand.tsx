import type { ReactElement } from "react";
import logoUrl from "../logo.svg";

export function Brand(): ReactElement {
  return (
    <div className="brand">
      <img src={logoUrl} alt="" />
      <div>
        <strong>Kemudi</strong>
        <small>Staff console</small>
      </div>
    </div>
  );
}
