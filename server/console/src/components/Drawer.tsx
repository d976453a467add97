import { useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from "react";
import { X } from "react-feather";
import { Button } from "./Button";

interface DrawerProps {
  title: string;
  subtitle?: ReactNode;
  isWide?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal side panel. It asks before it closes over a form with unsaved input. */
export function Drawer({ title, subtitle, isWide, onClose, children }: DrawerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  useEffect(() => dialogRef.current?.showModal(), []);

  // Closing through the element returns focus to the row that opened it.
  const closeDialog = (): void => dialogRef.current?.close();

  function requestClose(): void {
    if (dialogRef.current?.querySelector("form[data-dirty=true]")) setIsConfirmingClose(true);
    else closeDialog();
  }

  return (
    <dialog
      ref={dialogRef}
      className={isWide ? "drawer wide" : "drawer"}
      aria-labelledby={titleId}
      onClose={onClose}
      onCancel={(event) => {
        // A dismissed file chooser also fires a bubbling cancel event.
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        requestClose();
      }}
      onMouseDown={(event) => event.target === event.currentTarget && requestClose()}
    >
      <div className="drawer-header">
        <div>
          <h2 id={titleId}>{title}</h2>
          {subtitle && <div className="row">{subtitle}</div>}
        </div>
        <button type="button" className="icon-button" aria-label="Close" onClick={requestClose}>
          <X size={20} aria-hidden />
        </button>
      </div>
      {isConfirmingClose && (
        <div className="row drawer-confirmation tone-warning" role="alert">
          <span>Discard what you typed?</span>
          <Button onClick={() => setIsConfirmingClose(false)}>Keep editing</Button>
          <Button variant="danger" onClick={closeDialog}>
            Discard
          </Button>
        </div>
      )}
      <div className="drawer-body">{children}</div>
    </dialog>
  );
}

export function DrawerSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="drawer-section">
      <h3>{title}</h3>
      <div className="card stack">{children}</div>
    </section>
  );
}

/** Values by label. Empty values are omitted. */
export function DetailList({ details }: { details: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="details">
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
