import { useState, type ReactElement } from "react";
import { Button } from "./Button";

interface ConfirmButtonProps {
  label: string;
  question: string;
  isBusy?: boolean;
  onConfirm(): void;
}

/** A destructive action that asks first. */
export function ConfirmButton({ label, question, isBusy, onConfirm }: ConfirmButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  if (!isAsking) {
    return (
      <Button isBusy={isBusy} onClick={() => setIsAsking(true)}>
        {label}
      </Button>
    );
  }

  function confirmAction(): void {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <div className="row" role="alert">
      <span>{question}</span>
      <Button variant="danger" onClick={confirmAction}>
        {label}
      </Button>
      <Button autoFocus onClick={() => setIsAsking(false)}>
        Keep
      </Button>
    </div>
  );
}
