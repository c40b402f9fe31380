import { Button as BaseButton } from '@base-ui/react/button';
import { cva, type VariantProps } from 'class-variance-authority';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';

/** Also styles a link as a button. */
export const getButtonClasses = cva(
  'inline-flex shrink-0 items-center justify-center gap-2 rounded-full font-medium whitespace-nowrap transition select-none active:scale-[0.98] disabled:opacity-50',
  {
    variants: {
      variant: {
        primary: 'bg-primary text-on-primary hover:bg-primary/90',
        secondary: 'border bg-surface hover:bg-primary-container',
        ghost: 'hover:bg-neutral-container',
        danger: 'bg-danger text-surface hover:bg-danger/90',
      },
      size: {
        small: 'hit-area h-9 px-3 text-xs',
        medium: 'h-11 px-4',
        fullWidth: 'h-12 w-full px-6',
        icon: 'size-11',
      },
    },
    defaultVariants: { variant: 'secondary', size: 'medium' },
  },
);

export interface ButtonProps
  extends ComponentProps<'button'>, VariantProps<typeof getButtonClasses> {
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  isBusy?: boolean;
}

export function Button({
  variant,
  size,
  icon: Icon,
  isBusy = false,
  disabled,
  className,
  children,
  ...props
}: ButtonProps) {
  return (
    <BaseButton
      className={getButtonClasses({ variant, size, className })}
      disabled={disabled || isBusy}
      focusableWhenDisabled={isBusy}
      {...props}
    >
      {isBusy && <LoaderCircle aria-hidden className="size-4 animate-spin" />}
      {!isBusy && Icon && <Icon aria-hidden className="size-4" />}
      {children}
    </BaseButton>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'children' | 'size'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ label, variant = 'ghost', ...props }: IconButtonProps) {
  return <Button aria-label={label} title={label} variant={variant} size="icon" {...props} />;
}
