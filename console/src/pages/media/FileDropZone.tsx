import clsx from 'clsx';
import { CloudUpload } from 'lucide-react';
import { useEffect, useEffectEvent } from 'react';
import { useDropzone } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';

// Text copied from an office program also carries an image of that text.
const TEXT_FIELD_SELECTOR = 'input, textarea';
// These elements handle their own drops.
const DROP_TARGET_SELECTOR = '[data-drop-target]';

interface FileDropZoneProps {
  title: string;
  hint: string;
  onFiles: (files: File[]) => void;
}

/**
 * Takes picked files, and files that are dropped or pasted anywhere on the page. It filters none by
 * name or MIME type, because the server reads the type from the content.
 */
export function FileDropZone({ title, hint, onFiles }: FileDropZoneProps) {
  const { t } = useTranslation('media');
  const { getRootProps, getInputProps, open, rootRef, isDragGlobal } = useDropzone({
    onDropAccepted: onFiles,
    noClick: true,
    noKeyboard: true,
    // The library's own paste handler requires focus inside the zone.
    noPaste: true,
  });

  const takeFiles = useEffectEvent(
    (event: Event, data: DataTransfer | null, ignoredTargets: string) => {
      const files = [...(data?.files ?? [])];
      const isBehindDialog = rootRef.current.closest('[aria-hidden="true"]') !== null;
      const isIgnored = event.target instanceof Element && event.target.closest(ignoredTargets);
      if (files.length > 0 && !isBehindDialog && !isIgnored) onFiles(files);
    },
  );

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    document.addEventListener(
      'paste',
      (event) => takeFiles(event, event.clipboardData, TEXT_FIELD_SELECTOR),
      options,
    );
    document.addEventListener(
      'drop',
      (event) => takeFiles(event, event.dataTransfer, DROP_TARGET_SELECTOR),
      options,
    );
    return () => controller.abort();
  }, []);

  return (
    <div
      {...getRootProps()}
      data-drop-target
      className={clsx(
        'flex items-center gap-3 rounded-card border border-dashed p-4 transition-colors',
        isDragGlobal ? 'border-primary bg-primary-container' : 'border-input-border',
      )}
    >
      <input {...getInputProps({ hidden: true })} />
      <IconTile icon={CloudUpload} tone="primary" />
      <div className="min-w-0 flex-1">
        <p className="font-medium">{title}</p>
        <p className="text-xs text-muted">{hint}</p>
      </div>
      <Button onClick={open}>{t('upload.chooseFiles')}</Button>
    </div>
  );
}
