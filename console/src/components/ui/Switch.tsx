import { Switch as BaseSwitch } from '@base-ui/react/switch';

/** Needs an `aria-label` or an enclosing `label` element. */
export function Switch(props: Omit<BaseSwitch.Root.Props, 'className'>) {
  return (
    <BaseSwitch.Root
      className="hit-area flex h-6.5 w-11 shrink-0 cursor-pointer items-center rounded-full bg-input-border p-0.75 transition-colors data-checked:bg-primary data-disabled:opacity-50"
      {...props}
    >
      <BaseSwitch.Thumb className="size-5 rounded-full bg-surface transition-transform data-checked:translate-x-4.5" />
    </BaseSwitch.Root>
  );
}
