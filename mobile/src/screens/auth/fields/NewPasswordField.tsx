import { PASSWORD_MIN_LENGTH } from '@kiem/common/limits';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../components/fields/PasswordField';
import type { TextFieldProps } from '../../../components/fields/TextField';
import { createNewPasswordRules } from './rules';

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...props}
      autoComplete="new-password"
      passwordRules={`minlength: ${PASSWORD_MIN_LENGTH};`}
      hint={t('auth.fields.newPasswordHint', { minLength: PASSWORD_MIN_LENGTH })}
      rules={createNewPasswordRules(t)}
    />
  );
}
