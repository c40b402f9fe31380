import type { Schema } from '@kiem/common/api';
import { getPracticeDate } from '@kiem/common/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/surfaces/Badge';
import { Card } from '../../../components/surfaces/Card';
import { Icon } from '../../../components/surfaces/Icon';
import { IconSquare } from '../../../components/surfaces/IconSquare';
import { AppText } from '../../../components/text/AppText';
import { useIsMediaCached } from '../../../hooks/care/useIsMediaCached';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';
import { joinLabelParts } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { spacing } from '../../../theme/metrics';
import { ItemRow } from '../shared/ItemRow';
import { ItemTitle } from '../shared/ItemTitle';
import { getDocumentTitle } from './getDocumentTitle';

interface DocumentCardProps {
  document: Schema<'ClientDocument'>;
  isNew: boolean;
  onPress: () => void;
}

export function DocumentCard({ document, isNew, onPress }: DocumentCardProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isCached = useIsMediaCached(document.storageKey);
  const isOffline = useSyncStatus().error === 'offline';
  const isPregnancyCard = document.kind === 'pregnancy_card';

  const title = getDocumentTitle(t, document);
  const practiceTitle = document.title !== title && document.title;
  const date = formatDate(getPracticeDate(document.sharedAt ?? document.updatedAt));
  const summary = `${date} · ${t('care.documents.pageCount', { count: document.pageCount })}`;
  const newText = isNew && t('care.new');
  const savedText = isPregnancyCard && isCached && t('care.documents.savedOnPhone');
  const unavailableText = isOffline && !isCached && t('care.notAvailableOffline');

  return (
    <Card
      tone={isPregnancyCard ? 'accent' : undefined}
      accessibilityLabel={joinLabelParts(
        title,
        practiceTitle,
        summary,
        newText,
        savedText,
        unavailableText,
      )}
      onPress={onPress}
    >
      <ItemRow
        leading={
          isPregnancyCard ? (
            <IconSquare icon="id-card-outline" tone="accent" isOnTint />
          ) : (
            <IconSquare icon="document-text-outline" />
          )
        }
      >
        <ItemTitle title={title}>
          {newText ? <Badge label={newText} tone="accent" isOnTint={isPregnancyCard} /> : null}
        </ItemTitle>
        {practiceTitle ? <AppText variant="caption">{practiceTitle}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        {unavailableText ? <Badge label={unavailableText} tone="neutral" /> : null}
      </ItemRow>
      {savedText ? (
        <View style={styles.saved}>
          <Icon name="checkmark-circle-outline" color="accent" size={18} />
          <AppText variant="captionStrong" color="accent" style={styles.savedText}>
            {savedText}
          </AppText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  saved: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.md },
  savedText: { flex: 1 },
});
