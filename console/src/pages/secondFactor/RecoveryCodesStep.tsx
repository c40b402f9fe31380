import { Download } from 'lucide-react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { saveBlob } from '@/api/downloads';
import { CheckboxField } from '@/components/form/CheckboxField';
import { Form } from '@/components/form/Form';
import { useApiForm } from '@/components/form/useApiForm';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { Button } from '@/components/ui/Button';
import { CopyButton } from './CopyButton';

const confirmationSchema = z.object({ isStored: z.boolean() });

interface RecoveryCodesStepProps {
  recoveryCodes: string[];
  onContinue: () => Promise<void>;
}

export function RecoveryCodesStep({ recoveryCodes, onContinue }: RecoveryCodesStepProps) {
  const { t } = useTranslation('account');
  const form = useApiForm({
    schema: confirmationSchema,
    defaultValues: { isStored: false },
    onSubmit: onContinue,
  });
  const isStored = useWatch({ control: form.control, name: 'isStored' });
  const text = recoveryCodes.join('\n');

  return (
    <AuthLayout title={t('recoveryCodes.title')} description={t('recoveryCodes.intro')}>
      <div className="rounded-card bg-background p-4">
        <ul
          aria-label={t('recoveryCodes.label')}
          className="grid grid-cols-2 gap-2 text-center font-mono font-medium"
        >
          {recoveryCodes.map((code) => (
            <li key={code}>{code}</li>
          ))}
        </ul>
        <div className="mt-4 flex justify-center gap-2">
          <CopyButton text={text} />
          <Button
            size="small"
            icon={Download}
            onClick={() =>
              saveBlob(new Blob([text], { type: 'text/plain' }), t('recoveryCodes.fileName'))
            }
          >
            {t('recoveryCodes.download')}
          </Button>
        </div>
      </div>
      <Form
        form={form}
        submitLabel={t('recoveryCodes.continue')}
        submitSize="fullWidth"
        isSubmitDisabled={!isStored}
      >
        <CheckboxField control={form.control} name="isStored" label={t('recoveryCodes.stored')} />
      </Form>
    </AuthLayout>
  );
}
