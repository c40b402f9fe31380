import { useQuery } from '@tanstack/react-query';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPracticeQuery, updatePractice, type Practice } from '@/api/practice';
import { fetchLatest } from '@/api/queryClient';
import { FieldRow } from '@/components/form/Field';
import { TextAreaField, TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { useApiForm } from '@/components/form/useApiForm';
import { Card } from '@/components/layout/Card';
import { PageHeader } from '@/components/layout/Headers';
import { QueryContent } from '@/components/layout/QueryContent';
import { showToast } from '@/components/ui/toastManager';
import { useMembership } from '@/session/contexts';
import { reloadUser } from '@/session/sessionLifecycle';
import { practiceSchema, toFormValues, type PracticeFormValues } from './practiceForm';
import { PracticePreview } from './PracticePreview';

function PracticeEditor({ practice }: { practice: Practice }) {
  const { t } = useTranslation(['practice', 'common']);
  const form = useApiForm({
    schema: practiceSchema,
    defaultValues: toFormValues(practice),
    onSubmit: async (values): Promise<void> => {
      form.reset(toFormValues(await updatePractice(practice.id, values)));
      showToast(t('common:form.saved'));
      await reloadUser();
    },
    loadLatest: async () => toFormValues(await fetchLatest(getPracticeQuery(practice.id))),
  });
  const { control } = form;

  return (
    <div className="grid items-start gap-5 xl:grid-cols-[1fr_20rem]">
      <Form form={form} submitLabel={t('common:actions.save')}>
        <Card title={t('profile.details')}>
          <div className="space-y-4">
            <TextField control={control} name="name" label={t('profile.name')} />
            <TextField control={control} name="street" label={t('profile.street')} />
            <FieldRow>
              <TextField control={control} name="postcode" label={t('profile.postcode')} />
              <TextField control={control} name="city" label={t('profile.city')} />
            </FieldRow>
            <FieldRow>
              <TextField control={control} name="phone" type="tel" label={t('profile.phone')} />
              <TextField control={control} name="email" type="email" label={t('email')} />
            </FieldRow>
          </div>
        </Card>
        <Card title={t('profile.urgent')}>
          <div className="space-y-4">
            <TextField
              control={control}
              name="urgentPhone"
              type="tel"
              label={t('profile.urgentPhone')}
              hint={t('profile.urgentPhoneHint')}
              isOptional
            />
            <TextAreaField
              control={control}
              name="whenToCall"
              label={t('profile.whenToCall')}
              hint={t('profile.whenToCallHint')}
              isOptional
            />
          </div>
        </Card>
      </Form>
      <Watch
        control={control}
        compute={(values: PracticeFormValues) => values}
        render={(values) => <PracticePreview values={values} />}
      />
      {form.formState.isDirty && <UnsavedChangesGuard />}
    </div>
  );
}

export function PracticeProfilePage() {
  const { t } = useTranslation(['practice', 'common']);
  // Without a cached copy, the form starts from the current version.
  const practiceQuery = useQuery({ ...getPracticeQuery(useMembership().practiceId), gcTime: 0 });
  return (
    <>
      <PageHeader title={t('common:navigation.profile')} subtitle={t('profile.subtitle')} />
      <QueryContent query={practiceQuery}>
        {(practice) => <PracticeEditor practice={practice} />}
      </QueryContent>
    </>
  );
}
