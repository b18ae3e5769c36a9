import type { ReactNode } from 'react';

interface OptionButtonsProps<Value> {
  legend: string;
  detail?: string;
  options: readonly { label: string; value: Value }[];
  /** Absent when the buttons are actions and not a selection. */
  selectedValue?: Value;
  onChoose: (value: Value) => void;
}

export function OptionButtons<Value>({
  legend,
  detail,
  options,
  selectedValue,
  onChoose,
}: OptionButtonsProps<Value>): ReactNode {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {detail !== undefined && <p>{detail}</p>}
      <div className="options">
        {options.map(({ label, value }) => (
          <button
            key={label}
            type="button"
            aria-pressed={selectedValue === undefined ? undefined : value === selectedValue}
            onClick={() => onChoose(value)}
          >
            {label}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
