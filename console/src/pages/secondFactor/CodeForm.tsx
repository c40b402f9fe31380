import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { verifySecondFactor, type Challenge } from '@/api/account';
import { TextField } from '@/components/form/fields';
import { requiredText } from '@/components/form/fieldSchemas';
import { Form } from '@/components/form/Form';
import { useApiForm } from '@/components/form/useApiForm';
import type { SecondFactorFlow } from './useSecondFactor';

const codeSchema = z.object({ code: requiredText });

export interface ChallengeProps {
  challenge: Challenge;
  flow: SecondFactorFlow;
}

export function CodeForm({
  challenge,
  flow,
  isRecoveryCode = false,
}: ChallengeProps & { isRecoveryCode?: boolean }) {
  const { t } = useTranslation('account');
  const form = useApiForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => flow.handleResponse(await verifySecondFactor(challenge, code)),
  });

  return (
    <Form form={form} submitLabel={t('secondFactor.submit')} submitSize="fullWidth">
      <div className="[&_input]:h-14 [&_input]:text-center [&_input]:text-2xl [&_input]:tracking-[0.2em] [&_input]:tabular-nums">
        <TextField
          control={form.control}
          name="code"
          label={t(isRecoveryCode ? 'secondFactor.recoveryCode' : 'secondFactor.code')}
          inputMode={isRecoveryCode ? 'text' : 'numeric'}
          autoComplete={isRecoveryCode ? 'off' : 'one-time-code'}
          spellCheck={false}
          autoFocus
        />
      </div>
    </Form>
  );
}
