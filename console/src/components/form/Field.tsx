import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateFieldError } from '@/api/errors';

export interface FieldLabelProps {
  label: string;
  hint?: ReactNode;
  isOptional?: boolean;
}

interface ControlProps {
  id: string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

interface FieldProps extends FieldLabelProps {
  errorCode?: string;
  /** Shown beside the label: the value as the form understands it. */
  preview?: string;
  children: (controlProps: ControlProps) => ReactNode;
}

/** Connects a control to its label, and to its hint or error. */
export function Field({ label, hint, isOptional, errorCode, preview, children }: FieldProps) {
  const { t } = useTranslation();
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className="min-w-0">
      <div className="mb-1.5 flex items-baseline justify-between gap-2 text-xs">
        <label htmlFor={id} className="font-medium">
          {label}
        </label>
        <span className="text-muted">{preview ?? (isOptional && t('form.optional'))}</span>
      </div>
      {children({ id, 'aria-describedby': messageId, 'aria-invalid': Boolean(errorCode) })}
      <div id={messageId} className="mt-1.5 text-xs text-muted empty:hidden">
        {errorCode ? (
          <p role="alert" className="font-medium text-danger">
            {translateFieldError(errorCode)}
          </p>
        ) : (
          hint
        )}
      </div>
    </div>
  );
}

export function FieldRow({ children }: { children: ReactNode }) {
  return <div className="grid gap-4 sm:auto-cols-fr sm:grid-flow-col">{children}</div>;
}
