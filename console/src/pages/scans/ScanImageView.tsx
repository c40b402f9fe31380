import { useQuery } from '@tanstack/react-query';
import { ImageOff } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMediaLinkQuery } from '@/api/media';
import { useMembership } from '@/session/contexts';

/** Fills its parent. When the image fails to load, it asks for a new link once. */
export function ScanImageView({ mediaKey, alt }: { mediaKey: string; alt: string }) {
  const { t } = useTranslation('media');
  const { practiceId } = useMembership();
  const linkQuery = useQuery(getMediaLinkQuery(practiceId, mediaKey));
  const [failureCount, setFailureCount] = useState(0);

  function handleError(): void {
    setFailureCount(failureCount + 1);
    if (failureCount === 0) void linkQuery.refetch();
  }

  if (linkQuery.isError || failureCount > 1) {
    return (
      <span className="flex size-full flex-col items-center justify-center gap-1.5 bg-neutral-container p-2 text-center text-xs text-muted">
        <ImageOff aria-hidden className="size-5" />
        {t('scans.imageFailed')}
      </span>
    );
  }
  if (linkQuery.isPending || linkQuery.isFetching) {
    return <span className="block size-full animate-pulse bg-neutral-container" />;
  }
  return (
    <img
      src={linkQuery.data.url}
      alt={alt}
      onError={handleError}
      className="size-full bg-scan object-contain"
    />
  );
}
