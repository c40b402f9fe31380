import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { EmailField } from '../../components/fields/EmailField';
import { SentScreen } from '../../components/forms/SentScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useSubmit } from '../../components/forms/useSubmit';
import { Screen } from '../../components/layout/Screen';
import { useSignIn } from '../../hooks/account/useSignIn';
import { isolateLeftToRight } from '../../i18n/textTransforms';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { createEmailRules } from './fields/rules';

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { requestPasswordReset } = useSignIn();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const submission = useSubmit(form, async ({ email }) => {
    await requestPasswordReset(email.trim());
    setRecipient(email.trim());
  });

  if (recipient !== null) {
    return (
      <SentScreen
        title={t('auth.forgotPassword.sentTitle')}
        message={t('auth.forgotPassword.sentBody', { email: isolateLeftToRight(recipient) })}
        onBack={navigation.goBack}
      >
        <Button label={t('auth.forgotPassword.backToSignIn')} onPress={navigation.goBack} />
        <Button
          variant="text"
          label={t('auth.fields.useOtherEmail')}
          onPress={() => setRecipient(null)}
        />
      </SentScreen>
    );
  }

  return (
    <Screen
      overline={t('auth.signIn.overline')}
      title={t('auth.forgotPassword.title')}
      description={t('auth.forgotPassword.intro')}
      onBack={navigation.goBack}
      gap={spacing.lg}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        rules={createEmailRules(t)}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.forgotPassword.submit')} submission={submission} />
    </Screen>
  );
}
