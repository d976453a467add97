import type { ReactElement, ReactNode } from "react";

interface PageProps {
  title: string;
  description: string;
  actions?: ReactNode;
  /** Search and filters. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, toolbar, children }: PageProps): ReactElement {
  return (
    <div className="page">
      <title>{`${title} · Kemudi console`}</title>
      <div className="page-header">
        <div>
          <h1>{title}</h1>
          <p>{description}</p>
        </div>
        <div className="row">{actions}</div>
      </div>
      {toolbar && <div className="row toolbar">{toolbar}</div>}
      {children}
    </div>
  );
}
