import type { ReactNode } from 'react';

import type { DeviceState } from '../device/deviceState';

export interface PanelSectionProps {
  state: DeviceState;
  setState: (changes: Partial<DeviceState>) => void;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: [value: NoInfer<Value>, label: string][];
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, value, options, onChange }: ChoiceProps<Value>) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="options">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={JSON.stringify(optionValue) === JSON.stringify(value)}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

interface TextActionProps {
  label: string;
  actionLabel: string;
  placeholder?: string;
  type?: 'text' | 'date';
  /** A regular expression that the whole text must match. */
  pattern?: string;
  onSubmit: (text: string) => void;
}

export function TextAction({ label, actionLabel, onSubmit, ...inputProps }: TextActionProps) {
  return (
    <form className="row" action={(form) => onSubmit(String(form.get('text')).trim())}>
      <span>{label}</span>
      <div className="options">
        <input name="text" aria-label={label} required {...inputProps} />
        <button>{actionLabel}</button>
      </div>
    </form>
  );
}
