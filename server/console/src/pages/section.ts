import type { ComponentType } from "react";
import type { Icon } from "react-feather";

export interface Section {
  path: string;
  label: string;
  icon: Icon;
  Page: ComponentType;
  /** Returns how many items wait for staff, for the sidebar. */
  fetchCount?(): Promise<number>;
}
