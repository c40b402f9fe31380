import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode, translateError } from '@/api/errors';
import { Alert } from '@/components/ui/Alert';
import { Button } from '@/components/ui/Button';
import type { ApiForm } from './useApiForm';

export function FormError<Input extends FieldValues, Output>({
  form,
}: {
  form: ApiForm<Input, Output>;
}) {
  const { t } = useTranslation();
  if (!form.submitError) return null;
  if (getErrorCode(form.submitError) !== 'version_conflict') {
    return <Alert tone="danger">{translateError(form.submitError)}</Alert>;
  }
  return (
    <Alert
      tone="warning"
      title={t('form.conflict.title')}
      actions={
        <>
          <Button size="small" onClick={() => void form.resolveConflict({ keepChanges: true })}>
            {t('form.conflict.keepMine')}
          </Button>
          <Button size="small" onClick={() => void form.resolveConflict({ keepChanges: false })}>
            {t('form.conflict.useTheirs')}
          </Button>
        </>
      }
    >
      {t('form.conflict.text')}
    </Alert>
  );
}
