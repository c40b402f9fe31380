import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/layout/Screen';
import { useOverlays } from '../../../components/overlays/OverlayProvider';
import { Footnote } from '../../../components/text/Footnote';
import { useAccount } from '../../../hooks/account/useAccount';
import type { SettingsScreenProps } from '../../../navigation/settingsRoutes';
import { spacing } from '../../../theme/metrics';
import { CodeSentNotice } from '../../auth/fields/CodeSentNotice';
import { ResendCodeButton } from '../../auth/fields/ResendCodeButton';
import { VerificationCodeForm } from '../../auth/fields/VerificationCodeForm';
import { NewContactForm, type NewContact } from './NewContactForm';

export function ChangeContactScreen({ navigation, route }: SettingsScreenProps<'ChangeContact'>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { requestContactChange, confirmContactChange } = useAccount();
  const { channel } = route.params;
  const [contact, setContact] = useState<NewContact>({ target: '', password: '' });
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const isCodeSent = sentCodeCount > 0;

  async function sendCode(newContact: NewContact) {
    await requestContactChange({ ...newContact, channel });
    setContact(newContact);
    setSentCodeCount((count) => count + 1);
  }

  async function confirmCode(code: string) {
    await confirmContactChange(code);
    showToast(t(`settings.contact.${channel}.changed`));
    navigation.popTo('SettingsOverview');
  }

  return (
    <Screen
      overline={t('settings.overline')}
      title={t(`settings.contact.${channel}.title`)}
      description={isCodeSent ? undefined : t(`settings.contact.${channel}.intro`)}
      onBack={navigation.goBack}
      gap={spacing.lg}
    >
      {isCodeSent ? (
        <>
          <CodeSentNotice channel={channel} target={contact.target} />
          <VerificationCodeForm key={sentCodeCount} onVerify={confirmCode} />
          <View>
            <ResendCodeButton onResend={() => sendCode(contact)} />
            <Button
              variant="text"
              label={t(
                channel === 'sms' ? 'auth.fields.useOtherPhone' : 'auth.fields.useOtherEmail',
              )}
              onPress={() => setSentCodeCount(0)}
            />
          </View>
        </>
      ) : (
        <NewContactForm channel={channel} defaultValues={contact} onSendCode={sendCode} />
      )}
      <Footnote icon="information-circle-outline">{t('settings.contact.practiceNote')}</Footnote>
    </Screen>
  );
}
