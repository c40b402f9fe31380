import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../../components/fields/EmailField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Screen } from '../../../components/layout/Screen';
import { useOverlays } from '../../../components/overlays/OverlayProvider';
import { useAccount } from '../../../hooks/account/useAccount';
import { useSession } from '../../../hooks/account/useSession';
import type { SettingsScreenProps } from '../../../navigation/settingsRoutes';
import { spacing } from '../../../theme/metrics';
import { CurrentPasswordField } from '../../auth/fields/CurrentPasswordField';
import { NewPasswordField } from '../../auth/fields/NewPasswordField';

export function ChangePasswordScreen({ navigation }: SettingsScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { user } = useSession();
  const { changePassword } = useAccount();
  const form = useForm({
    defaultValues: { email: user?.email ?? '', currentPassword: '', newPassword: '' },
  });
  const submission = useSubmit(
    form,
    async ({ currentPassword, newPassword }) => {
      await changePassword(currentPassword, newPassword);
      showToast(t('settings.password.changed'));
      navigation.popTo('SettingsOverview');
    },
    { wrong_password: 'currentPassword' },
  );

  return (
    <Screen
      overline={t('settings.overline')}
      title={t('settings.password.title')}
      description={t('settings.password.intro')}
      onBack={navigation.goBack}
      gap={spacing.lg}
    >
      {/* Tells password managers which saved login to update. */}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        autoComplete="username"
        readOnly
      />
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('settings.password.submit')} submission={submission} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
