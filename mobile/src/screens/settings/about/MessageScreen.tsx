import { FEEDBACK_MAX_LENGTH } from '@kiem/common/limits';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { TextField } from '../../../components/fields/TextField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { SentScreen } from '../../../components/forms/SentScreen';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Screen } from '../../../components/layout/Screen';
import { AppText } from '../../../components/text/AppText';
import { useAccount } from '../../../hooks/account/useAccount';
import { useHaptics } from '../../../hooks/device/useHaptics';
import type { SettingsScreenProps } from '../../../navigation/settingsRoutes';
import { spacing } from '../../../theme/metrics';
import { countCharacters } from '../../auth/fields/rules';

/** The support form and the feedback form. */
export function MessageScreen({ navigation, route }: SettingsScreenProps<'Message'>) {
  const { t } = useTranslation();
  const { sendFeedback } = useAccount();
  const { playSuccess } = useHaptics();
  const { kind } = route.params;
  const [isSent, setIsSent] = useState(false);
  const form = useForm({ defaultValues: { body: '' } });
  const length = countCharacters(useWatch({ control: form.control, name: 'body' }));
  const submission = useSubmit(form, async ({ body }) => {
    await sendFeedback(kind, body.trim());
    playSuccess();
    setIsSent(true);
  });

  if (isSent) {
    return (
      <SentScreen
        title={t(`about.${kind}.sentTitle`)}
        message={t(`about.${kind}.sentBody`)}
        onBack={navigation.goBack}
      >
        <Button label={t('common.close')} onPress={navigation.goBack} />
      </SentScreen>
    );
  }

  return (
    <Screen
      overline={t('about.overline')}
      title={t(`about.${kind}.title`)}
      description={t(`about.${kind}.intro`)}
      onBack={navigation.goBack}
      gap={spacing.lg}
    >
      <Banner
        tone={kind === 'support' ? 'warning' : 'primary'}
        message={t(`about.${kind}.notice`)}
      />
      <View style={styles.field}>
        {/* No `maxLength`: it would silently cut off pasted text. */}
        <TextField
          control={form.control}
          name="body"
          label={t(`about.${kind}.label`)}
          rules={{
            validate: {
              required: (body) => body.trim() !== '' || t('about.message.required'),
              maxLength: (body) =>
                countCharacters(body) <= FEEDBACK_MAX_LENGTH || t('about.message.tooLong'),
            },
          }}
          multiline
          style={styles.input}
        />
        <AppText
          variant="caption"
          color={length > FEEDBACK_MAX_LENGTH ? 'danger' : 'textSecondary'}
          align="end"
        >
          {t('about.message.counter', { length, maxLength: FEEDBACK_MAX_LENGTH })}
        </AppText>
      </View>
      <SubmitButton label={t('about.message.send')} submission={submission} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // A long message scrolls inside the field, so that the cursor stays above the keyboard.
  input: { maxHeight: 220 },
});
