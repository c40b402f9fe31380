import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { getDocumentsQuery, updateDocument, type DossierDocument } from '@/api/documents';
import { fetchLatestItem } from '@/api/queryClient';
import { ChoiceField, TextField } from '@/components/form/fields';
import { requiredText } from '@/components/form/fieldSchemas';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { useDossier } from '@/pages/dossier/dossierContext';

const DOCUMENT_KINDS = ['pregnancy_card', 'other'] as const;

const documentSchema = z.object({
  version: z.number(),
  title: requiredText,
  kind: z.enum(DOCUMENT_KINDS),
});

function toFormValues({ version, title, kind }: DossierDocument) {
  return { version, title, kind };
}

interface DocumentDialogProps {
  document: DossierDocument;
  onSaved: (document: DossierDocument) => void;
  onClose: () => void;
}

export function DocumentDialog({ document, onSaved, onClose }: DocumentDialogProps) {
  const { t } = useTranslation('media');
  const { dossierKey } = useDossier();
  const form = useApiForm({
    schema: documentSchema,
    defaultValues: toFormValues(document),
    onSubmit: async (values) => {
      onSaved(await updateDocument(dossierKey, document.id, values));
      onClose();
    },
    loadLatest: async () =>
      toFormValues(await fetchLatestItem(getDocumentsQuery(dossierKey), document.id)),
  });

  return (
    <FormDialog
      form={form}
      title={t('documents.form.heading')}
      description={document.fileName}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('documents.form.title')}
        hint={t('documents.form.titleHint')}
      />
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('documents.form.kind')}
        options={DOCUMENT_KINDS.map((kind) => ({
          value: kind,
          label: t(`documents.kinds.${kind}`),
        }))}
      />
    </FormDialog>
  );
}
