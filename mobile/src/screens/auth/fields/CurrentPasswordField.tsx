import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../components/fields/PasswordField';
import type { TextFieldProps } from '../../../components/fields/TextField';

export function CurrentPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...props}
      autoComplete="current-password"
      rules={{ required: t('auth.fields.passwordRequired') }}
    />
  );
}
