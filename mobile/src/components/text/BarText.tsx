import { BAR_MAX_FONT_SCALE } from '../../theme/metrics';
import { AppText, type AppTextProps } from './AppText';

/** Text in a bar that does not scroll, whose font scale is limited to leave room for the content. */
export function BarText(textProps: AppTextProps) {
  return <AppText testID="bar-text" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} {...textProps} />;
}
