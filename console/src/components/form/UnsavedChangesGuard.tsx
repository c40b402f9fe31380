import { useBlocker } from 'react-router';
import { useUnsavedChangesRegistration } from '@/session/unsavedChanges';
import { DiscardDialog } from './DiscardDialog';

interface UnsavedChangesGuardProps {
  isSaving?: boolean;
  onDiscard?: () => void;
}

/**
 * While mounted, asks before leaving the page, and an ending session locks the page instead of
 * discarding it. With `isSaving`, the navigation that follows a successful save is let through.
 */
export function UnsavedChangesGuard({ isSaving = false, onDiscard }: UnsavedChangesGuardProps) {
  const blocker = useBlocker(!isSaving);
  useUnsavedChangesRegistration();

  if (blocker.state !== 'blocked') return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        blocker.proceed();
        onDiscard?.();
      }}
      onClose={blocker.reset}
    />
  );
}
