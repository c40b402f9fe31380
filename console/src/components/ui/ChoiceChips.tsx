import { useId } from 'react';
import type { Option } from './Select';

interface ChoiceChipsProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group drawn as pills. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label} className="flex flex-wrap gap-2">
      {options.map((option) => (
        <label
          key={option.value}
          className="relative flex h-11 items-center rounded-full border bg-surface px-4 font-medium whitespace-nowrap transition-colors hover:bg-neutral-container has-checked:border-primary/40 has-checked:bg-primary-container has-checked:text-primary has-focus-visible:outline-2 has-focus-visible:outline-offset-2"
        >
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
            className="absolute -inset-px size-[calc(100%+2px)] cursor-pointer opacity-0"
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
