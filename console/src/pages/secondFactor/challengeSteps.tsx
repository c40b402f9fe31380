import { useMutation } from '@tanstack/react-query';
import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resendSignInCode } from '@/api/account';
import { translateError } from '@/api/errors';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { Alert } from '@/components/ui/Alert';
import { CodeForm, type ChallengeProps } from './CodeForm';
import { CopyButton } from './CopyButton';

interface StepAction {
  label: string;
  onClick: () => void;
}

function StepActions({ actions = [], onBack }: { actions?: StepAction[]; onBack: () => void }) {
  const { t } = useTranslation('auth');
  return (
    <div className="flex flex-col items-center gap-6">
      {[...actions, { label: t('forgot.back'), onClick: onBack }].map(({ label, onClick }) => (
        <button key={label} type="button" className="link" onClick={onClick}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function TotpStep({ challenge, flow }: ChallengeProps) {
  const { t } = useTranslation('account');
  const [method, setMethod] = useState<'totp' | 'recovery'>('totp');
  const otherMethod = method === 'totp' ? 'recovery' : 'totp';
  return (
    <AuthLayout title={t('secondFactor.title')} description={t(`secondFactor.${method}.intro`)}>
      <CodeForm
        key={method}
        challenge={challenge}
        flow={flow}
        isRecoveryCode={method === 'recovery'}
      />
      <StepActions
        actions={[
          { label: t(`secondFactor.${otherMethod}.use`), onClick: () => setMethod(otherMethod) },
        ]}
        onBack={flow.cancel}
      />
    </AuthLayout>
  );
}

export function TotpEnrollmentStep({
  challenge,
  flow,
  totpUri,
}: ChallengeProps & { totpUri: string }) {
  const { t } = useTranslation('account');
  const secret = new URL(totpUri).searchParams.get('secret') ?? '';
  return (
    <AuthLayout
      title={t('secondFactor.enrollment.title')}
      description={t('secondFactor.enrollment.intro')}
    >
      <div className="flex items-center gap-4 rounded-card bg-background p-3">
        <QRCodeSVG
          value={totpUri}
          size={168}
          marginSize={4}
          title={t('secondFactor.enrollment.qrCode')}
          className="shrink-0 rounded-field border"
        />
        <div className="min-w-0 space-y-2">
          <p className="text-xs text-muted">{t('secondFactor.enrollment.secret')}</p>
          <code className="block font-medium">{secret.replace(/.{4}(?!$)/g, '$& ')}</code>
          <CopyButton text={secret} />
        </div>
      </div>
      <CodeForm challenge={challenge} flow={flow} />
      <StepActions onBack={flow.cancel} />
    </AuthLayout>
  );
}

export function SentCodeStep({
  challenge,
  flow,
  channel,
}: ChallengeProps & { channel: 'sms' | 'email' }) {
  const { t } = useTranslation('account');
  const resend = useMutation({
    mutationFn: (nextChannel: typeof channel) => resendSignInCode(challenge, nextChannel),
    onSuccess: flow.replaceChallenge,
  });

  function requestCode(nextChannel: typeof channel): void {
    if (!resend.isPending) resend.mutate(nextChannel);
  }

  const resendAction = { label: t('secondFactor.resend'), onClick: () => requestCode(channel) };
  const emailAction = { label: t('secondFactor.useEmail'), onClick: () => requestCode('email') };

  return (
    <AuthLayout
      title={t('secondFactor.title')}
      description={t(`secondFactor.sentBy.${channel}`, { target: challenge.maskedTarget })}
    >
      {resend.isSuccess && <Alert tone="success">{t('secondFactor.resent')}</Alert>}
      {resend.isError && <Alert tone="danger">{translateError(resend.error)}</Alert>}
      <CodeForm key={channel} challenge={challenge} flow={flow} />
      <StepActions
        actions={channel === 'sms' ? [resendAction, emailAction] : [resendAction]}
        onBack={flow.cancel}
      />
    </AuthLayout>
  );
}
