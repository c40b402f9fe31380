import { Checkbox as BaseCheckbox } from '@base-ui/react/checkbox';
import { Check, Minus } from 'lucide-react';

type CheckboxProps = Omit<BaseCheckbox.Root.Props, 'className'>;

/** Needs an `aria-label` or an enclosing `label` element. */
export function Checkbox(props: CheckboxProps) {
  const Icon = props.indeterminate ? Minus : Check;
  return (
    <BaseCheckbox.Root
      className="hit-area grid size-4.5 shrink-0 cursor-pointer place-items-center rounded-[5px] border border-input-border bg-surface text-on-primary data-checked:border-primary data-checked:bg-primary data-indeterminate:border-primary data-indeterminate:bg-primary"
      {...props}
    >
      <BaseCheckbox.Indicator>
        <Icon aria-hidden className="size-3.5" strokeWidth={3} />
      </BaseCheckbox.Indicator>
    </BaseCheckbox.Root>
  );
}

export function LabeledCheckbox({ label, ...props }: CheckboxProps & { label: string }) {
  return (
    <label className="flex w-fit cursor-pointer items-center gap-2.5 py-1 font-medium">
      <Checkbox {...props} />
      {label}
    </label>
  );
}
