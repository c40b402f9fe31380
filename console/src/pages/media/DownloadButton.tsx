import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { downloadMedia } from '@/api/media';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/toastManager';
import { useMembership } from '@/session/contexts';

export function DownloadButton({ mediaKey, label }: { mediaKey: string; label: string }) {
  const { practiceId } = useMembership();
  const download = useMutation({
    mutationFn: () => downloadMedia(practiceId, mediaKey),
    onError: showErrorToast,
  });
  return (
    <Button icon={Download} isBusy={download.isPending} onClick={() => download.mutate()}>
      {label}
    </Button>
  );
}
