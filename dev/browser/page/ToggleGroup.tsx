import type { ReactNode } from 'react';

interface ToggleGroupProps<Value> {
  title: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ToggleGroup<Value>(props: ToggleGroupProps<Value>): ReactNode {
  const { title, options, value, onChange } = props;
  return (
    <fieldset>
      <legend>{title}</legend>
      {options.map((option) => (
        <button
          key={option.label}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </fieldset>
  );
}
