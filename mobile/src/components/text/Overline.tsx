import { convertToUpperCase } from '../../i18n/textTransforms';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText, type AppTextProps } from './AppText';

interface OverlineProps extends AppTextProps {
  children: string;
}

export function Overline({ children, color = 'accent', ...textProps }: OverlineProps) {
  const language = useLanguage();
  return (
    // The label keeps screen readers from spelling out uppercase words.
    <AppText
      testID="overline-text"
      variant="overline"
      color={color}
      accessibilityLabel={children}
      {...textProps}
    >
      {convertToUpperCase(children, language)}
    </AppText>
  );
}
