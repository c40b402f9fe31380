import clsx from 'clsx';
import { CloudUpload } from 'lucide-react';
import { useEffect, useEffectEvent } from 'react';
import { useDropzone } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';

interface FileDropZoneProps {
  title: string;
  hint: string;
  onFiles: (files: File[]) => void;
}

/**
 * Takes dragged, picked and pasted files. It filters none by name or MIME type, because the server
 * reads the type from the content.
 */
export function FileDropZone({ title, hint, onFiles }: FileDropZoneProps) {
  const { t } = useTranslation('media');
  const { getRootProps, getInputProps, open, rootRef, isDragActive } = useDropzone({
    onDropAccepted: onFiles,
    noClick: true,
    noKeyboard: true,
    // The library's own paste handler requires focus inside the zone.
    noPaste: true,
  });

  const handlePaste = useEffectEvent((event: ClipboardEvent) => {
    const files = [...(event.clipboardData?.files ?? [])];
    const isBehindDialog = rootRef.current.closest('[aria-hidden="true"]') !== null;
    // Text copied from an office program also carries an image of that text.
    const isInTextField =
      event.target instanceof Element && event.target.matches('input, textarea');
    if (files.length > 0 && !isBehindDialog && !isInTextField) onFiles(files);
  });

  useEffect(() => {
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, []);

  return (
    <div
      {...getRootProps()}
      className={clsx(
        'flex items-center gap-3 rounded-card border border-dashed p-4 transition-colors',
        isDragActive ? 'border-primary bg-primary-container' : 'border-input-border',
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
