import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type ApiErrorCode } from '../../api/ApiError';
import { Button } from '../../components/controls/Button';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useAction } from '../../components/forms/useAction';
import { useSubmit } from '../../components/forms/useSubmit';
import { useLock } from '../../hooks/account/useLock';
import { CurrentPasswordField } from '../auth/fields/CurrentPasswordField';
import { useUnlockPrompt } from './useUnlockPrompt';

// The phone's passcode stands in only while the server cannot verify the password.
const UNREACHABLE_CODES: ApiErrorCode[] = [
  'offline',
  'timeout',
  'service_unavailable',
  'internal_error',
];

export function UnlockForm({ isAutoFocused }: { isAutoFocused: boolean }) {
  const { t } = useTranslation();
  const { hasDevicePasscode, unlockWithPassword, unlockWithDevicePasscode } = useLock();
  const prompt = useUnlockPrompt();
  const { runAction } = useAction();
  const [isServerUnreachable, setIsServerUnreachable] = useState(false);
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useSubmit(
    form,
    async ({ password }) => {
      try {
        await unlockWithPassword(password);
      } catch (error) {
        setIsServerUnreachable(UNREACHABLE_CODES.includes(getErrorCode(error)));
        throw error;
      }
    },
    { wrong_password: 'password' },
  );

  return (
    <>
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        autoFocus={isAutoFocused}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.lock.submit')} submission={submission} />
      {isServerUnreachable && hasDevicePasscode && (
        <Button
          variant="outlined"
          icon="keypad-outline"
          label={t('auth.lock.usePasscode')}
          onPress={() => runAction(() => unlockWithDevicePasscode(prompt))}
        />
      )}
    </>
  );
}
