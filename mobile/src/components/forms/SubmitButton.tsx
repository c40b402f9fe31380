import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import type { Submission } from './useSubmit';

interface SubmitButtonProps {
  label: string;
  submission: Submission;
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton({ label, submission }: SubmitButtonProps) {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button label={label} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
