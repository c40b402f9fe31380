import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'children' | 'hasCloseButton'> {
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isBusy?: boolean;
  /** Shown between the message and the buttons, such as an error banner. */
  children?: ReactNode;
}

/** `tone="danger"` also makes the confirm button red. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isBusy,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} hasCloseButton={false}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          tone={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          variant="text"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isBusy}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
