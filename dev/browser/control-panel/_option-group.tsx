import type { ReactNode } from 'react';

interface OptionGroupProps<Value extends string> {
  readonly legend: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  legend,
  values,
  selectedValue,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {values.map((value) => (
        <button
          key={value}
          aria-pressed={value === selectedValue}
          onClick={() => onChange(value)}
        >
          {value}
        </button>
      ))}
    </fieldset>
  );
}
