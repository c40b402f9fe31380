import type { Schema } from '@kiem/common/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/controls/Button';
import { useOverlays } from '../../../components/overlays/OverlayProvider';
import { useMediaExport } from '../../../hooks/care/useMediaExport';
import { useHaptics } from '../../../hooks/device/useHaptics';
import { SCREEN_INSET, spacing } from '../../../theme/metrics';
import { ExportSheet } from '../shared/ExportSheet';

export function DocumentActions({ document }: { document: Schema<'ClientDocument'> }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { showToast } = useOverlays();
  const { playSuccess } = useHaptics();
  const { shareFile, saveFile } = useMediaExport();
  const [pendingAction, setPendingAction] = useState<'share' | 'save' | null>(null);
  const file = { key: document.storageKey, kind: 'pdf', name: document.title } as const;

  async function saveDocument() {
    if (!(await saveFile(file))) return;
    playSuccess();
    showToast(t('care.documents.saved'));
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>
      <Button
        variant="outlined"
        isInBar
        icon="download-outline"
        label={t('care.documents.save')}
        onPress={() => setPendingAction('save')}
        style={styles.button}
      />
      <Button
        isInBar
        icon="share-outline"
        label={t('care.documents.share')}
        onPress={() => setPendingAction('share')}
        style={styles.button}
      />
      {pendingAction && (
        <ExportSheet
          title={t(`care.documents.${pendingAction}Title`)}
          confirmLabel={t(`care.documents.${pendingAction}Confirm`)}
          onExport={pendingAction === 'save' ? saveDocument : () => shareFile(file)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: spacing.md,
  },
  button: { flexGrow: 1 },
});
