import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../components/forms/useAction';
import { Screen } from '../../../components/layout/Screen';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import { Footnote } from '../../../components/text/Footnote';
import { useAccount } from '../../../hooks/account/useAccount';
import { useSession } from '../../../hooks/account/useSession';
import type { SettingsScreenProps } from '../../../navigation/settingsRoutes';
import { TopicCard } from '../TopicCard';

export function DeleteAccountScreen({ navigation }: SettingsScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { deleteAccount } = useAccount();
  const { runAction, isRunning } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      overline={t('settings.overline')}
      title={t('settings.deleteAccount.title')}
      onBack={navigation.goBack}
    >
      <TopicCard
        icon="trash-outline"
        tone="danger"
        title={t('settings.deleteAccount.removedTitle')}
        body={t(`settings.deleteAccount.${user?.isStaff ? 'removedForStaff' : 'removed'}`)}
      />
      <TopicCard
        icon="folder-outline"
        tone="success"
        title={t('settings.deleteAccount.keptTitle')}
        body={t('settings.deleteAccount.kept')}
      />
      <Footnote icon="download-outline">{t('settings.deleteAccount.downloadFirst')}</Footnote>
      <Button
        tone="danger"
        label={t('settings.deleteAccount.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        icon="trash-outline"
        tone="danger"
        title={t('settings.deleteAccount.confirmTitle')}
        message={t('settings.deleteAccount.confirmBody')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        isBusy={isRunning}
        onConfirm={() => runAction(deleteAccount)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
