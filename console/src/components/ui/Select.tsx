import { ChevronDown } from 'lucide-react';
import type { ComponentProps } from 'react';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface SelectProps extends Omit<ComponentProps<'select'>, 'className' | 'children'> {
  options: Option[];
}

export function Select({ options, ...props }: SelectProps) {
  return (
    <div className="relative">
      <select className="control appearance-none truncate pr-9" {...props}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown
        aria-hidden
        className="pointer-events-none absolute top-3.5 right-3 size-4 text-muted"
      />
    </div>
  );
}
