import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../overlays/ConfirmationSheet';

interface DiscardGuardProps<Values extends FieldValues> {
  control: Control<Values>;
}

/** Asks before the user leaves a form with typed text. A submit handler may navigate freely. */
export function DiscardGuard<Values extends FieldValues>({ control }: DiscardGuardProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardInput() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      icon="create-outline"
      tone="danger"
      title={t('common.discard.title')}
      message={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
