import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../components/forms/useAction';
import { useOverlays } from '../../../components/overlays/OverlayProvider';

interface ResendCodeButtonProps {
  onResend: () => Promise<void>;
  label?: string;
}

export function ResendCodeButton({ onResend, label }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { runAction, isRunning } = useAction();

  async function resendCode() {
    await onResend();
    showToast(t('auth.code.resent'));
  }

  return (
    <Button
      variant="text"
      label={label ?? t('auth.code.resend')}
      isBusy={isRunning}
      onPress={() => runAction(resendCode)}
    />
  );
}
