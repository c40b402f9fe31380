import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toastManager';
import { refreshQueries } from './queryClient';

/** A write outside a form: a failure shows a toast, and it is pending until the page is current. */
export function useAction<Variables = void, Result = unknown>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
) {
  return useMutation({
    mutationFn,
    onSuccess,
    onError: showErrorToast,
    onSettled: refreshQueries,
  });
}
