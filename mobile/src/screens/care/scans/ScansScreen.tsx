import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { useNewItems } from '../../../hooks/care/useNewItems';
import { useScanStudies } from '../../../hooks/care/useScanStudies';
import type { CareScreenProps } from '../../../navigation/routes';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { CheckAgainButton } from '../shared/CheckAgainButton';
import { SyncedListScreen } from '../shared/SyncedListScreen';
import { StudyCard, StudyCardSkeleton } from './StudyCard';

export function ScansScreen({ navigation }: CareScreenProps<'Scans'>) {
  const { t } = useTranslation();
  const studies = useScanStudies();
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
          title={t('care.scans.emptyTitle')}
          message={t('care.scans.emptyMessage')}
        >
          <CheckAgainButton />
        </EmptyState>
      }
    />
  );
}
