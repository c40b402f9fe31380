import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { useNewItems } from '../../../hooks/care/useNewItems';
import { useScanStudies } from '../../../hooks/care/useScanStudies';
import type { CareScreenProps } from '../../../navigation/routes';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { CheckAgainButton } from '../shared/CheckAgainButton';
import { SyncedListScreen } from '../shared/SyncedListScreen';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { StudyCard, StudyCardSkeleton } from './StudyCard';

export function ScansScreen({ navigation }: CareScreenProps<'Scans'>) {
  const { t } = useTranslation();
  const studies = useScanStudies();
  const { archivedAt } = useRequiredDossier();
  const { newIds } = useNewItems();
  return (
    <SyncedListScreen
      overline={t('care.overline')}
      title={t('care.scans.title')}
      onBack={() => navigation.goBack()}
      items={studies}
      initialItemCount={3}
      getKey={({ id }) => id}
      renderItem={(study) => (
        <StudyCard
          study={study}
          isNew={newIds.scans.includes(study.id)}
          onPress={() => navigation.navigate('Gallery', { studyId: study.id })}
        />
      )}
      skeleton={
        <>
          <StudyCardSkeleton />
          <StudyCardSkeleton />
        </>
      }
      emptyState={
        <EmptyState
          illustration={ILLUSTRATIONS.emptyScans}
          title={archivedAt ? t('care.scans.photoCount', { count: 0 }) : t('care.scans.emptyTitle')}
          message={archivedAt ? undefined : t('care.scans.emptyMessage')}
        >
          <CheckAgainButton />
        </EmptyState>
      }
    />
  );
}
