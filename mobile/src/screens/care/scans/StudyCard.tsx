import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '../../../components/feedback/Skeleton';
import { Badge } from '../../../components/surfaces/Badge';
import { Card } from '../../../components/surfaces/Card';
import { AppText } from '../../../components/text/AppText';
import { joinLabelParts } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { spacing } from '../../../theme/metrics';
import { ItemRow } from '../shared/ItemRow';
import { ItemTitle } from '../shared/ItemTitle';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { Thumbnail } from './Thumbnail';
import { translateScanKind } from './translateScanKind';

interface StudyCardProps {
  study: Schema<'ClientScanStudy'>;
  isNew: boolean;
  onPress: () => void;
}

const MOSAIC_HEIGHT = 176;

export function StudyCard({ study, isNew, onPress }: StudyCardProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { archivedAt } = useRequiredDossier();
  const [coverImage, ...sideImages] = study.images.slice(0, 3);
  const title = translateScanKind(t, study.kind);
  const photoText =
    coverImage || archivedAt
      ? t('care.scans.photoCount', { count: study.images.length })
      : t('care.scans.noPhotos');
  const summary = `${formatDate(study.date)} · ${photoText}`;

  return (
    <Card
      accessibilityLabel={joinLabelParts(title, summary, isNew && t('care.new'))}
      onPress={onPress}
      style={styles.card}
    >
      {coverImage && (
        <View style={styles.mosaic}>
          <View style={{ flex: Math.max(sideImages.length, 1) }}>
            <Thumbnail key={coverImage.id} image={coverImage} />
          </View>
          {sideImages.length > 0 && (
            <View style={styles.side}>
              {sideImages.map((image) => (
                <Thumbnail key={image.id} image={image} />
              ))}
            </View>
          )}
        </View>
      )}
      <ItemRow style={styles.row}>
        <ItemTitle title={title}>
          {isNew && <Badge label={t('care.new')} tone="accent" />}
        </ItemTitle>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </ItemRow>
    </Card>
  );
}

export function StudyCardSkeleton() {
  return (
    <Card style={styles.skeleton}>
      <SkeletonBlock height={MOSAIC_HEIGHT - spacing.lg} />
      <SkeletonBlock width="45%" height={18} />
      <SkeletonBlock width="70%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0 },
  mosaic: { flexDirection: 'row', gap: 2, height: MOSAIC_HEIGHT },

  side: { flex: 1, gap: 2 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  skeleton: { gap: spacing.sm },
});
