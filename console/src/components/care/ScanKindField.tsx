import { isScanKind, SCAN_KINDS } from '@kiem/common/scanKinds';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import type { FormFieldProps } from '@/components/form/fields';
import { Select } from '@/components/ui/Select';

const OTHER_KIND = 'other';

/** The value is a code of `SCAN_KINDS`, free text, or empty. */
export function ScanKindField<Input extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isFreeText = isOtherChosen || (field.value !== '' && !isScanKind(field.value));

  function selectKind(kind: string): void {
    setIsOtherChosen(kind === OTHER_KIND);
    field.onChange(kind === OTHER_KIND ? '' : kind);
  }

  return (
    <Field {...labelProps} errorCode={fieldState.error?.message}>
      {(controlProps) => (
        <div className="grid auto-cols-fr grid-flow-col gap-4">
          <Select
            {...controlProps}
            {...field}
            value={isFreeText ? OTHER_KIND : field.value}
            onChange={(event) => selectKind(event.target.value)}
            options={[
              { value: '', label: t('scanKindField.none') },
              ...SCAN_KINDS.map((kind) => ({ value: kind, label: t(`scanKinds.${kind}`) })),
              { value: OTHER_KIND, label: t('scanKindField.other') },
            ]}
          />
          {isFreeText && (
            <input
              aria-label={t('scanKindField.otherName')}
              placeholder={t('scanKindField.otherName')}
              className="control"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        </div>
      )}
    </Field>
  );
}
