import type { ReactElement, ReactNode } from "react";
import { AlertTriangle, Info } from "react-feather";
import { describeError, type ErrorMessages } from "../api/errors";
import type { Tone } from "./Badge";

export function Notice({ tone = "primary", children }: { tone?: Tone; children: ReactNode }): ReactElement {
  const Icon = tone === "danger" || tone === "warning" ? AlertTriangle : Info;
  return (
    <div className={`notice tone-${tone}`} role={tone === "danger" ? "alert" : "status"}>
      <Icon size={16} aria-hidden />
      <div>{children}</div>
    </div>
  );
}

export function ErrorNotice({
  error,
  messages,
}: {
  error: Error | null;
  messages?: ErrorMessages;
}): ReactElement | null {
  return error && <Notice tone="danger">{describeError(error, messages)}</Notice>;
}
