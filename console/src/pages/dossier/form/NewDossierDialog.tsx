import { calculateDueDate, calculateStartDate } from '@kiem/common/pregnancy';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { createDossier, type Dossier } from '@/api/dossiers';
import { ChoiceField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { showToast } from '@/components/ui/toastManager';
import { isCalendarDate } from '@/formatting/dateInput';
import { getDossierRoute } from '@/routePaths';
import { useMembership } from '@/session/contexts';
import { ClientFields } from './ClientFields';
import { dossierSchema, getDossierFields, getNewDossierInput } from './dossierSchema';
import { DuplicateWarning } from './DuplicateWarning';
import { PregnancyFields, type DateFieldName } from './PregnancyFields';

const INVITE_CHOICES = ['email', 'sms', 'none'] as const;

const DERIVED_DATES = {
  startDate: { name: 'dueDate', calculate: calculateDueDate },
  dueDate: { name: 'startDate', calculate: calculateStartDate },
} as const;

interface NewDossierDialogProps {
  /** For a new pregnancy: the dossier whose client details fill the form. */
  previousDossier?: Dossier;
  onClose: () => void;
}

export function NewDossierDialog({ previousDossier, onClose }: NewDossierDialogProps) {
  const { t } = useTranslation('dossier');
  const { practiceId } = useMembership();
  const navigate = useNavigate();
  const isTyped = useRef({ startDate: false, dueDate: false });
  const form = useApiForm({
    schema: dossierSchema,
    defaultValues: getNewDossierInput(previousDossier),
    onSubmit: async (values, id) => {
      const inviteChannel = values.inviteChannel === 'none' ? null : values.inviteChannel;
      await createDossier(practiceId, { ...getDossierFields(values), id, inviteChannel });
      showToast(t(inviteChannel ? 'form.createdAndInvited' : 'form.created'));
      await navigate(getDossierRoute(practiceId, id));
      onClose();
    },
  });

  /** Fills in the other date, unless staff typed that one too. */
  function fillOtherDate(name: DateFieldName, date: string): void {
    isTyped.current[name] = date !== '';
    const derivedDate = DERIVED_DATES[name];
    if (!isCalendarDate(date) || isTyped.current[derivedDate.name]) return;
    form.setValue(derivedDate.name, derivedDate.calculate(date), { shouldValidate: true });
  }

  function selectSmsWithoutEmail(): void {
    const { email, inviteChannel } = form.getValues();
    if (email === '' && inviteChannel === 'email') form.setValue('inviteChannel', 'sms');
  }

  return (
    <FormDialog
      form={form}
      title={t(previousDossier ? 'care.newPregnancy' : 'form.newTitle')}
      submitLabel={t(
        form.watch('inviteChannel') === 'none' ? 'form.create' : 'form.createAndInvite',
      )}
      onClose={onClose}
    >
      <ClientFields control={form.control} onPhoneChange={selectSmsWithoutEmail} />
      <DuplicateWarning control={form.control} />
      <PregnancyFields
        control={form.control}
        dueDateHint={t('form.newDueDateHint')}
        onDateChange={fillOtherDate}
      />
      <ChoiceField
        control={form.control}
        name="inviteChannel"
        label={t('form.invite')}
        options={INVITE_CHOICES.map((value) => ({
          value,
          label: t(`form.inviteChoices.${value}`),
        }))}
      />
    </FormDialog>
  );
}
