import { LANGUAGE_NAMES, LANGUAGES } from '@kiem/common/languages';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/dateFields';
import { FieldRow } from '@/components/form/Field';
import { SelectField, TextField } from '@/components/form/fields';
import type { DossierInput, DossierOutput } from './dossierSchema';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface ClientFieldsProps {
  control: Control<DossierInput, unknown, DossierOutput>;
  onPhoneChange?: (phone: string) => void;
}

export function ClientFields({ control, onPhoneChange }: ClientFieldsProps) {
  const { t } = useTranslation('dossier');

  return (
    <>
      <FieldRow>
        <TextField control={control} name="givenName" label={t('fields.givenName')} />
        <TextField control={control} name="familyName" label={t('fields.familyName')} />
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="dateOfBirth"
          label={t('fields.dateOfBirth')}
          hint={t('form.dateOfBirthHint')}
          isOptional
        />
        <SelectField
          control={control}
          name="language"
          label={t('fields.language')}
          hint={t('form.languageHint')}
          options={LANGUAGE_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="email" type="email" label={t('fields.email')} />
        <TextField
          control={control}
          name="phone"
          type="tel"
          label={t('fields.phone')}
          onValueChange={onPhoneChange}
        />
      </FieldRow>
    </>
  );
}
