import type { ReactNode } from "react";

export function LocationSharingProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
