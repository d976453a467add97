import type { ReactElement, ReactNode } from "react";

export type Tone = "neutral" | "primary" | "success" | "warning" | "danger" | "accent";

export function Badge({ tone = "neutral", children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}

export function Plate({ plate }: { plate: string }): ReactElement {
  return <span className="plate">{plate}</span>;
}
