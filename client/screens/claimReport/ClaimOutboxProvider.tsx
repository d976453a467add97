import type { ReactNode } from "react";

export function ClaimOutboxProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
