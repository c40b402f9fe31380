import { useTranslation } from 'react-i18next';
import { getDossierAccessLogQuery } from '@/api/accessLog';
import { SectionHeader } from '@/components/layout/Headers';
import { useDossier } from '@/pages/dossier/dossierContext';
import { AccessLogTable } from './AccessLogTable';

export function DossierAccessLogTab() {
  const { t } = useTranslation('accessLog');
  const { dossierKey } = useDossier();
  return (
    <>
      <SectionHeader title={t('title')} />
      <AccessLogTable queryOptions={getDossierAccessLogQuery(dossierKey)} />
    </>
  );
}
