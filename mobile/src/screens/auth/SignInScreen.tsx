import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmailField } from '../../components/fields/EmailField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useSubmit } from '../../components/forms/useSubmit';
import { Screen } from '../../components/layout/Screen';
import { Footnote } from '../../components/text/Footnote';
import { usePendingInviteCode } from '../../hooks/account/usePendingInviteCode';
import { useSignIn } from '../../hooks/account/useSignIn';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { CurrentPasswordField } from './fields/CurrentPasswordField';
import { createEmailRules } from './fields/rules';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { signIn } = useSignIn();
  const hasPendingInvite = usePendingInviteCode() !== null;
  const form = useForm({ defaultValues: { email: route.params?.email ?? '', password: '' } });
  const submission = useSubmit(form, async ({ email, password }) => {
    const challenge = await signIn(email.trim(), password);
    if (challenge) navigation.navigate('SecondFactor', { challenge });
  });

  return (
    <Screen
      overline={t('auth.signIn.overline')}
      title={t('auth.signIn.title')}
      onBack={navigation.goBack}
      gap={spacing.lg}
    >
      {hasPendingInvite && (
        <Banner icon="mail-open-outline" message={t('auth.signIn.pendingInvite')} />
      )}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        rules={createEmailRules(t)}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.signIn.submit')} submission={submission} />
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      {!hasPendingInvite && <Footnote icon="mail-outline">{t('auth.signIn.noAccount')}</Footnote>}
    </Screen>
  );
}
