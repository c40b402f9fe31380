import { getPracticeDate } from '@kiem/common/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ListGroup } from '../../../components/surfaces/ListGroup';
import { ListRow } from '../../../components/surfaces/ListRow';
import { Footnote } from '../../../components/text/Footnote';
import { useDossierExport } from '../../../hooks/care/useDossierExport';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import type { CareScreenProps } from '../../../navigation/routes';
import { ExportSheet } from '../shared/ExportSheet';
import { SyncBanner } from '../shared/SyncBanner';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { useToday } from '../shared/useToday';
import { WeekCard } from './WeekCard';

export function DossierScreen({ navigation }: CareScreenProps<'Dossier'>) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const dossier = useRequiredDossier();
  const { isRefreshing, refresh } = useSyncStatus();
  const { exportDossier } = useDossierExport();
  const [isConfirmingExport, setIsConfirmingExport] = useState(false);
  const { givenName, familyName, startDate, dueDate, archivedAt } = dossier;

  return (
    <Screen
      overline={t('care.overline')}
      title={t('care.dossier.title')}
      onBack={() => navigation.goBack()}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      <SyncBanner />
      {!archivedAt && <WeekCard dossier={dossier} />}
      <ListGroup>
        <ListRow
          icon="person-outline"
          label={t('care.dossier.name')}
          title={`${givenName} ${familyName}`}
        />
        <ListRow
          icon="leaf-outline"
          tone="success"
          label={t('care.dossier.startDate')}
          title={formatDate(startDate)}
        />
        <ListRow
          icon="calendar-clear-outline"
          tone="accent"
          label={t('care.dossier.dueDate')}
          title={formatDate(dueDate)}
        />
        {archivedAt ? (
          <ListRow
            icon="archive-outline"
            tone="neutral"
            label={t('care.dossier.endedOn')}
            title={formatDate(getPracticeDate(archivedAt))}
          />
        ) : null}
      </ListGroup>
      {!archivedAt && (
        <Footnote icon="information-circle-outline">{t('care.dossier.countingNote')}</Footnote>
      )}
      <Footnote icon="create-outline">{t('care.dossier.readOnlyNote')}</Footnote>

      <SectionHeading>{t('care.dossier.yourData')}</SectionHeading>
      <ListGroup>
        <ListRow
          icon="eye-outline"
          title={t('care.dossier.accessLog')}
          description={t('care.dossier.accessLogSummary')}
          onPress={() => navigation.navigate('AccessLog')}
        />
        <ListRow
          icon="download-outline"
          tone="success"
          title={t('care.dossier.download')}
          description={t('care.dossier.downloadSummary')}
          onPress={() => setIsConfirmingExport(true)}
        />
        <ListRow
          icon="add"
          tone="accent"
          title={t('care.picker.enterCode')}
          description={archivedAt ? undefined : t('care.dossier.addSummary')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      </ListGroup>
      {isConfirmingExport && (
        <ExportSheet
          title={t('care.dossier.downloadTitle')}
          message={t('care.dossier.downloadMessage')}
          confirmLabel={t('care.dossier.downloadConfirm')}
          onExport={() => exportDossier(t('care.dossier.fileName', { date: today }))}
          onClose={() => setIsConfirmingExport(false)}
        />
      )}
    </Screen>
  );
}
