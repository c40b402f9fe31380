import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFontSet } from '../../theme/fonts';
import { CONTROL_HEIGHT, radius, spacing } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { AppText } from '../text/AppText';

export interface TextFieldProps<Values extends FieldValues>
  extends
    Omit<TextInputProps, 'value' | 'defaultValue' | 'onChangeText' | 'onBlur' | 'onFocus'>,
    Pick<
      UseControllerProps<Values, FieldPathByValue<Values, string>>,
      'control' | 'name' | 'rules'
    > {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** For e-mail addresses, phone numbers and codes, which do not mirror. */
  isLeftToRight?: boolean;
  /** Rewrites the text as it is typed or pasted. */
  normalize?: (text: string) => string;
  trailing?: ReactNode;
}

/** A labelled react-hook-form field. An error's `message` must already be translated. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  hint,
  isLeftToRight,
  normalize,
  trailing,
  style,
  ...inputProps
}: TextFieldProps<Values>) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const fontStyle = getFontSet(useLanguage()).styles.regular;
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const message = error?.message ?? hint;
  useAnnouncement(error?.message);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error && styles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}
      >
        <TextInput
          ref={ref}
          value={value}
          onChangeText={(text) => onChange(normalize ? normalize(text) : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          accessibilityLabel={label}
          accessibilityHint={message}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          style={[
            styles.input,
            fontStyle,
            isLeftToRight && { direction: 'ltr', writingDirection: 'ltr' },
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant={error ? 'captionStrong' : 'caption'}
          color={error ? 'danger' : 'textSecondary'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radius.field,
    // The focused border takes over this padding, so the text does not shift.
    padding: 1,
  },
  focused: { borderColor: colors.primary, borderWidth: 2, padding: 0 },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: colors.neutralContainer, borderColor: colors.neutralContainer },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 4,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },

  multiline: { minHeight: 160, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: { paddingEnd: spacing.xs },
}));
