import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      isLeftToRight
      {...props}
    />
  );
}
