import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { useLanguage } from '../../i18n/useLanguage';
import { getFontSet } from '../../theme/fonts';
import { CODE_MAX_FONT_SCALE } from '../../theme/metrics';
import { TextField, type TextFieldProps } from './TextField';

const KEYBOARD_PROPS = {
  verification: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  invite: { autoCapitalize: 'characters', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

interface CodeFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  kind: keyof typeof KEYBOARD_PROPS;
}

/** One input, not a box for each character, so that pasting and autofill work. */
export function CodeField<Values extends FieldValues>({ kind, ...props }: CodeFieldProps<Values>) {
  const fontStyle = getFontSet(useLanguage()).styles.bold;
  return (
    <TextField
      autoCorrect={false}
      isLeftToRight
      testID="code-input"
      maxFontSizeMultiplier={CODE_MAX_FONT_SCALE}
      style={[styles.code, fontStyle]}
      {...KEYBOARD_PROPS[kind]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontSize: 24, letterSpacing: 4, textAlign: 'center' },
});
