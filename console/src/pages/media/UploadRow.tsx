import { Progress } from '@base-ui/react/progress';
import { CircleCheck, FileText, FileWarning, RotateCw, X } from 'lucide-react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { formatFileSize } from '@/formatting/fileSize';
import type { Upload, UploadQueue } from './uploadQueue';

function UploadThumbnail({ upload: { file, state } }: { upload: Upload }) {
  const [isDecodable, setIsDecodable] = useState(true);
  const attachFile = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(file);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [file],
  );

  if (isDecodable) {
    return (
      <img
        ref={attachFile}
        alt=""
        decoding="async"
        onError={() => setIsDecodable(false)}
        className="size-10 shrink-0 rounded-field bg-neutral-container object-cover"
      />
    );
  }
  return state.status === 'failed' ? (
    <IconTile icon={FileWarning} tone="danger" />
  ) : (
    <IconTile icon={FileText} tone="primary" />
  );
}

function UploadStatus({ upload: { file, state } }: { upload: Upload }) {
  const { t } = useTranslation(['media', 'errors']);
  if (state.status === 'failed') {
    return (
      <p role="alert" className="text-xs text-danger">
        {t(`errors:codes.${state.errorCode}`)}
      </p>
    );
  }
  if (state.status === 'uploading') {
    return (
      <Progress.Root aria-label={file.name} value={state.progress} max={1} className="py-1.5">
        <Progress.Track className="h-1.5 overflow-hidden rounded-full bg-primary-container">
          <Progress.Indicator className="rounded-full bg-primary transition-[width]" />
        </Progress.Track>
      </Progress.Root>
    );
  }
  return (
    <p className="text-xs text-muted">
      {t(`upload.states.${state.status}`)} · {formatFileSize(file.size)}
    </p>
  );
}

export function UploadRow({ upload, queue }: { upload: Upload; queue: UploadQueue }) {
  const { t } = useTranslation('media');
  const { name } = upload.file;
  return (
    <li className="flex items-center gap-3 py-2.5">
      <UploadThumbnail upload={upload} />
      <div className="min-w-0 flex-1">
        <p className="truncate font-medium">{name}</p>
        <UploadStatus upload={upload} />
      </div>
      <div className="flex">
        {upload.state.status === 'failed' && (
          <IconButton
            icon={RotateCw}
            label={t('upload.retry', { name })}
            onClick={() => queue.retryUpload(upload)}
          />
        )}
        {upload.state.status === 'done' ? (
          <CircleCheck aria-hidden className="m-3 size-5 text-success" />
        ) : (
          <IconButton
            icon={X}
            label={t('upload.remove', { name })}
            onClick={() => queue.removeUploads([upload])}
          />
        )}
      </div>
    </li>
  );
}
