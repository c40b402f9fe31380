import { useEffect, useId } from 'react';
import { useBeforeUnload } from 'react-router';

const unsavedFormIds = new Set<string>();

export function hasUnsavedChanges(): boolean {
  return unsavedFormIds.size > 0;
}

export function requestUnloadConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While the calling component is mounted, it counts as unsaved input and closing the tab asks. */
export function useUnsavedChangesRegistration(): void {
  const formId = useId();
  useBeforeUnload(requestUnloadConfirmation);
  useEffect(() => {
    unsavedFormIds.add(formId);
    return () => void unsavedFormIds.delete(formId);
  }, [formId]);
}
