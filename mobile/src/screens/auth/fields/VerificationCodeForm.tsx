import { VERIFICATION_CODE_LENGTH } from '@kiem/common/limits';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '../../../components/fields/CodeField';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { extractDigits } from './digits';
import { createVerificationCodeRules } from './rules';

interface VerificationCodeFormProps {
  onVerify: (code: string) => Promise<void>;
}

/** Submits by itself on the last digit, because the iOS number pad has no return key. */
export function VerificationCodeForm({ onVerify }: VerificationCodeFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useSubmit(form, ({ code }) => onVerify(code));

  function submitCompleteCode() {
    if (form.getValues('code').length === VERIFICATION_CODE_LENGTH) submission.submit();
  }

  return (
    <>
      <CodeField
        kind="verification"
        control={form.control}
        name="code"
        label={t('auth.fields.code')}
        rules={{ ...createVerificationCodeRules(t), onChange: submitCompleteCode }}
        normalize={extractDigits}
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.code.confirm')} submission={submission} />
    </>
  );
}
