import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Search } from "react-feather";

const SEARCH_DEBOUNCE_MS = 250;

interface SearchInputProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  const [text, setText] = useState(value);
  const commitText = useEffectEvent(() => text !== value && onChange(text));

  useEffect(() => {
    const timer = setTimeout(() => commitText(), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <label className="search">
      <Search size={16} aria-hidden />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </label>
  );
}

interface FilterProps<Value extends string> {
  label: string;
  /** Labels by value. The empty string is the default choice. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterProps<Value>): ReactElement {
  return (
    <div className="chips" role="group" aria-label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <button key={option} type="button" aria-pressed={option === value} onClick={() => onChange(option)}>
          {options[option]}
        </button>
      ))}
    </div>
  );
}

export function FilterSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterProps<Value>): ReactElement {
  return (
    <select
      className="filter-select"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value as Value)}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <option key={option} value={option}>
          {options[option]}
        </option>
      ))}
    </select>
  );
}
