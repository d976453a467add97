import type { ButtonHTMLAttributes, ReactElement } from "react";
import type { Icon } from "react-feather";

interface ButtonProps extends ButtonHTMLAttributes<HTMLButtonElement> {
  variant?: "primary" | "secondary" | "danger";
  icon?: Icon;
  isBusy?: boolean;
}

export function Button({
  variant = "secondary",
  icon: Icon,
  isBusy,
  disabled,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button type="button" className={`button ${variant}`} disabled={disabled || isBusy} aria-busy={isBusy} {...props}>
      {Icon && <Icon size={16} aria-hidden />}
      {children}
    </button>
  );
}
