import { useState, type ReactElement } from "react";
import { DEFAULT_CURRENCY } from "@/lib/domain/expense";
import { ChoiceChips } from "./Choices";
import { PickerField, type FieldProps } from "./Field";
import { Sheet } from "./Sheet";

const CURRENCIES = [DEFAULT_CURRENCY, "MYR", "SGD", "BND", "THB", "PHP", "AUD", "JPY", "SAR", "USD", "EUR", "GBP"];

interface CurrencyFieldProps extends FieldProps {
  /** An ISO 4217 code. */
  value: string;
  onChange(currency: string): void;
}

export function CurrencyField({ value, onChange, ...fieldProps }: CurrencyFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...fieldProps} valueText={value} placeholder={value} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={fieldProps.label} message={fieldProps.hint} onClose={() => setIsOpen(false)}>
        <ChoiceChips
          choices={[...new Set([...CURRENCIES, value])].map((code) => ({ value: code, label: code }))}
          value={value}
          onChange={(currency) => {
            setIsOpen(false);
            onChange(currency);
          }}
        />
      </Sheet>
    </>
  );
}
