import { useTranslation } from 'react-i18next';
import { getDossierQuery, updateDossier } from '@/api/dossiers';
import { fetchLatest } from '@/api/queryClient';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { Alert } from '@/components/ui/Alert';
import { showToast } from '@/components/ui/toastManager';
import type { DossierContext } from '../dossierContext';
import { isInviteOpen } from '../inviteState';
import { ClientFields } from './ClientFields';
import { dossierSchema, getDossierFields, getEditDossierInput } from './dossierSchema';
import { PregnancyFields } from './PregnancyFields';

export function EditDossierDialog({
  dossier,
  dossierKey,
  onClose,
}: DossierContext & { onClose: () => void }) {
  const { t } = useTranslation(['dossier', 'common']);
  const form = useApiForm({
    schema: dossierSchema,
    defaultValues: getEditDossierInput(dossier),
    loadLatest: async () => getEditDossierInput(await fetchLatest(getDossierQuery(dossierKey))),
    onSubmit: async (values) => {
      await updateDossier(dossierKey, { ...getDossierFields(values), version: values.version });
      showToast(t('common:form.saved'));
      onClose();
    },
  });
  const invitedField = dossier.invitation?.channel === 'sms' ? 'phone' : 'email';
  const revokesInvite = isInviteOpen(dossier) && form.formState.dirtyFields[invitedField];

  return (
    <FormDialog form={form} title={t('details.edit')} onClose={onClose}>
      <ClientFields control={form.control} />
      {revokesInvite && <Alert tone="primary">{t('form.revokesInvite')}</Alert>}
      <PregnancyFields control={form.control} dueDateHint={t('form.editDueDateHint')} />
    </FormDialog>
  );
}
