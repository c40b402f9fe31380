import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { useAction } from '../../components/forms/useAction';
import { ConfirmationSheet } from '../../components/overlays/ConfirmationSheet';
import { useAccount } from '../../hooks/account/useAccount';

export function SignOutButton({ variant }: { variant: 'outlined' | 'text' }) {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const { runAction, isRunning } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.body')}
        confirmLabel={t('settings.signOut.action')}
        isBusy={isRunning}
        onConfirm={() => runAction(signOut)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
