import { useMutation } from '@tanstack/react-query';
import { Check, Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function CopyButton({ text }: { text: string }) {
  const { t } = useTranslation('account');
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(text) });
  return (
    <Button
      size="small"
      icon={copy.isSuccess ? Check : Copy}
      aria-live="polite"
      onClick={() => copy.mutate()}
    >
      {t(`copy.${copy.status === 'pending' ? 'idle' : copy.status}`)}
    </Button>
  );
}
