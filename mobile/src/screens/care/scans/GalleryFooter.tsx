import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/text/AppText';
import { BarText } from '../../../components/text/BarText';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { SCREEN_INSET, spacing } from '../../../theme/metrics';

interface GalleryFooterProps {
  study: Schema<'ClientScanStudy'>;
  index: number;
  onIndexChange: (index: number) => void;
}

/** The study's note and date, and buttons for those who cannot swipe. */
export function GalleryFooter({ study, index, onIndexChange }: GalleryFooterProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { bottom } = useSafeAreaInsets();
  const hasPages = study.images.length > 1;
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
      {study.note ? (
        <ScrollView style={styles.note}>
          <AppText variant="caption" align="center" hasOwnDirection>
            {study.note}
          </AppText>
        </ScrollView>
      ) : null}
      <View style={styles.row}>
        {hasPages && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('care.scans.previous')}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
        <BarText variant="caption" color="textSecondary" align="center" style={styles.date}>
          {formatDate(study.date)}
        </BarText>
        {hasPages && (
          <IconButton
            icon="chevron-forward"
            accessibilityLabel={t('care.scans.next')}
            isDisabled={index === study.images.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: SCREEN_INSET, paddingTop: spacing.md },
  note: { flexGrow: 0, maxHeight: 110 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { flex: 1 },
});
