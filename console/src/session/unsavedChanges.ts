import { useEffect, useId } from 'react';

const unsavedFormIds = new Set<string>();

export function hasUnsavedChanges(): boolean {
  return unsavedFormIds.size > 0;
}

/** Registers the calling component as holding unsaved input for as long as it is mounted. */
export function useUnsavedChangesRegistration(): void {
  const formId = useId();
  useEffect(() => {
    unsavedFormIds.add(formId);
    return () => void unsavedFormIds.delete(formId);
  }, [formId]);
}
