import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { SkeletonRows } from '../../../components/feedback/Skeleton';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { useDocuments } from '../../../hooks/care/useDocuments';
import { useNewItems } from '../../../hooks/care/useNewItems';
import type { CareScreenProps } from '../../../navigation/routes';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { CheckAgainButton } from '../shared/CheckAgainButton';
import { SyncedListScreen } from '../shared/SyncedListScreen';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { DocumentCard } from './DocumentCard';

export function DocumentsScreen({ navigation }: CareScreenProps<'Documents'>) {
  const { t } = useTranslation();
  const documents = useDocuments();
  const { archivedAt } = useRequiredDossier();
  const { newIds } = useNewItems();
  return (
    <SyncedListScreen
      overline={t('care.overline')}
      title={t('care.documents.title')}
      onBack={() => navigation.goBack()}
      items={documents}
      getKey={({ id }) => id}
      renderItem={(document, index) => (
        <>
          {document.kind === 'other' && documents[index - 1]?.kind === 'pregnancy_card' && (
            <SectionHeading>{t('care.documents.other')}</SectionHeading>
          )}
          <DocumentCard
            document={document}
            isNew={newIds.documents.includes(document.id)}
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
          />
        </>
      )}
      skeleton={<SkeletonRows rowCount={3} />}
      emptyState={
        <EmptyState
          illustration={ILLUSTRATIONS.emptyDocuments}
          title={
            archivedAt ? t('care.home.documentCount', { count: 0 }) : t('care.documents.emptyTitle')
          }
          message={archivedAt ? undefined : t('care.documents.emptyMessage')}
        >
          <CheckAgainButton />
        </EmptyState>
      }
    />
  );
}
