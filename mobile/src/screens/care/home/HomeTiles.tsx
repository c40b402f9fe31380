import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/surfaces/Card';
import { useAppointments } from '../../../hooks/care/useAppointments';
import { useDocuments } from '../../../hooks/care/useDocuments';
import { useNewItems } from '../../../hooks/care/useNewItems';
import { useScanStudies } from '../../../hooks/care/useScanStudies';
import { spacing } from '../../../theme/metrics';
import { useIsCompactLayout } from '../../../theme/useIsCompactLayout';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { HomeTile } from './HomeTile';

interface HomeTilesProps {
  onOpen: (screenName: 'Appointments' | 'Scans' | 'Documents' | 'Practice') => void;
}

export function HomeTiles({ onOpen }: HomeTilesProps) {
  const { t } = useTranslation();
  const { archivedAt } = useRequiredDossier();
  const { newIds } = useNewItems();
  const upcomingCount = useAppointments().upcoming.length;
  const documentCount = useDocuments().length;
  const photoCount = useScanStudies().reduce((total, { images }) => total + images.length, 0);

  return (
    <TileGrid>
      <HomeTile
        icon="calendar-outline"
        tone="primary"
        title={t('care.home.appointments')}
        summary={
          upcomingCount > 0
            ? t('care.home.upcomingCount', { count: upcomingCount })
            : t('care.home.noUpcoming')
        }
        newCount={newIds.appointments.length}
        onPress={() => onOpen('Appointments')}
      />
      <HomeTile
        icon="images-outline"
        tone="accent"
        title={t('care.home.scans')}
        summary={
          photoCount > 0 || archivedAt
            ? t('care.scans.photoCount', { count: photoCount })
            : t('care.scans.noPhotos')
        }
        newCount={newIds.scans.length}
        onPress={() => onOpen('Scans')}
      />
      <HomeTile
        icon="document-text-outline"
        tone="success"
        title={t('care.home.documents')}
        summary={
          documentCount > 0 || archivedAt
            ? t('care.home.documentCount', { count: documentCount })
            : t('care.home.nothingYet')
        }
        newCount={newIds.documents.length}
        onPress={() => onOpen('Documents')}
      />
      <HomeTile
        icon="home-outline"
        tone="warning"
        title={t('care.home.practice')}
        summary={t('care.home.practiceSummary')}
        onPress={() => onOpen('Practice')}
      />
    </TileGrid>
  );
}

export function HomeTilesSkeleton() {
  return (
    <TileGrid>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.skeletonTile}>
          <SkeletonBlock width={38} height={38} />
          <SkeletonBlock width="75%" height={16} />
          <SkeletonBlock width="50%" height={12} />
        </Card>
      ))}
    </TileGrid>
  );
}

function TileGrid({ children }: { children: ReactNode }) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={isCompact ? styles.fullCell : styles.halfCell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
  fullCell: { flexBasis: '100%' },
  skeletonTile: { gap: spacing.sm },
});
