import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { isolateLeftToRight, preventLineBreaks } from '../../../i18n/textTransforms';
import { useContactActions } from './useContactActions';

interface UrgentCallButtonProps {
  practice: Schema<'PracticeDetails'>;
  variant?: 'filled' | 'outlined';
}

/** Calls the urgent number, or the office number when the practice has none. */
export function UrgentCallButton({ practice, variant }: UrgentCallButtonProps) {
  const { t } = useTranslation();
  const { callNumber } = useContactActions();
  const phone = practice.urgentPhoneDisplay ?? practice.phoneDisplay;
  return (
    <Button
      variant={variant}
      tone="danger"
      icon="call-outline"
      label={t('care.urgent.call', {
        phone: isolateLeftToRight(preventLineBreaks(phone)),
      })}
      accessibilityLabel={t('care.urgent.call', { phone })}
      onPress={() => callNumber(practice.urgentPhone ?? practice.phone)}
    />
  );
}
