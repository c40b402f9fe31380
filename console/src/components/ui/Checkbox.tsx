import { Checkbox as BaseCheckbox } from '@base-ui/react/checkbox';
import { Check, Minus } from 'lucide-react';

/** Needs an `aria-label` or an enclosing `label` element. */
export function Checkbox(props: Omit<BaseCheckbox.Root.Props, 'className'>) {
  const Icon = props.indeterminate ? Minus : Check;
  return (
    <BaseCheckbox.Root
      className="relative grid size-4.5 shrink-0 cursor-pointer place-items-center rounded-[5px] border border-input-border bg-surface text-on-primary after:absolute after:-inset-3 data-checked:border-primary data-checked:bg-primary data-indeterminate:border-primary data-indeterminate:bg-primary"
      {...props}
    >
      <BaseCheckbox.Indicator>
        <Icon aria-hidden className="size-3.5" strokeWidth={3} />
      </BaseCheckbox.Indicator>
    </BaseCheckbox.Root>
  );
}
