import type { ComponentProps, ReactElement } from "react";
import { formatAmount, parseMoney } from "../format";
import { TextField } from "./Form";

interface MoneyFieldProps extends Pick<ComponentProps<typeof TextField>, "label" | "name" | "hint" | "autoFocus"> {
  defaultAmount?: number;
  /** `amount` is NaN while the text is not an amount. */
  onAmountChange?(amount: number): void;
}

/** A required rupiah amount, for `parseMoney`. On blur it shows the amount as it was read. */
export function MoneyField({ defaultAmount, onAmountChange, ...props }: MoneyFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      required
      defaultValue={defaultAmount === undefined ? "" : formatAmount(defaultAmount)}
      onChange={({ target }) => {
        const amount = parseMoney(target.value);
        target.setCustomValidity(Number.isNaN(amount) ? "Enter an amount in rupiah, such as 1,500,000." : "");
        onAmountChange?.(amount);
      }}
      onBlur={({ target }) => {
        const amount = parseMoney(target.value);
        if (!Number.isNaN(amount)) target.value = formatAmount(amount);
      }}
    />
  );
}
