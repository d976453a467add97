import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<(message: string) => void>(() => undefined);

export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setMessage(""), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {/* A popover is in the top layer, so it shows above an open drawer. */}
      <div role="status">
        {message && (
          <div key={message} className="toast" popover="manual" ref={(element) => element?.showPopover()}>
            {message}
          </div>
        )}
      </div>
    </ToastContext>
  );
}
