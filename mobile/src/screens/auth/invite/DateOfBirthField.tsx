import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import { isolateLeftToRight } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { useDateOfBirthParser } from './useDateOfBirthParser';

const EXAMPLE_DATE = isolateLeftToRight('24-03-1995');

/** Repeats the date in words as it is typed, because five wrong answers revoke the invite. */
export function DateOfBirthField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const parseDate = useDateOfBirthParser();
  const date = parseDate(useWatch({ control: props.control, name: props.name }));

  return (
    <TextField
      {...props}
      label={t('auth.invite.dateOfBirth')}
      hint={date ? formatDate(date) : t('auth.invite.dateOfBirthHint', { example: EXAMPLE_DATE })}
      rules={{
        validate: (text: string) =>
          parseDate(text) !== undefined ||
          t('auth.invite.dateOfBirthInvalid', { example: EXAMPLE_DATE }),
      }}
      autoComplete="birthdate-full"
      autoCorrect={false}
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })}
      isLeftToRight
    />
  );
}
