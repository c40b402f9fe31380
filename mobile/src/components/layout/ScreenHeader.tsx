import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePreferences } from '../../hooks/device/usePreferences';
import { ILLUSTRATIONS } from '../../theme/illustrations';
import { SCREEN_INSET, spacing, TOUCH_TARGET } from '../../theme/metrics';
import { Illustration } from '../surfaces/Illustration';
import { AppText } from '../text/AppText';
import { Heading } from '../text/Heading';
import { Overline } from '../text/Overline';

export interface ScreenHeaderProps {
  /** May mark one `<accent>word</accent>`. */
  title?: string;
  overline?: string;
  description?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** Defaults to true on a screen with a back button. */
  hasArt?: boolean;
}

const MAX_ART_WIDTH = 390;

export function ScreenHeader({
  title,
  overline,
  description,
  onBack,
  hasArt = onBack !== undefined,
}: ScreenHeaderProps) {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isRightToLeft } = usePreferences();
  // The art ends beside the title; under a low status bar it shrinks, so that it does not cross it.
  const artWidth = Math.min(width, MAX_ART_WIDTH, (top + 116) * ILLUSTRATIONS.header.aspectRatio);
  return (
    <View style={{ paddingTop: top + spacing.sm }}>
      {hasArt && (
        <Illustration
          source={ILLUSTRATIONS.header}
          width={artWidth}
          style={[styles.art, isRightToLeft && styles.mirrored]}
        />
      )}
      {onBack && <View style={styles.backButtonSpace} />}
      {title ? (
        <View style={styles.texts}>
          {overline ? <Overline style={hasArt && styles.besideArt}>{overline}</Overline> : null}
          <Heading variant="title">{title}</Heading>
          {description ? (
            <AppText color="textSecondary" style={styles.description}>
              {description}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', top: 0, end: -SCREEN_INSET },
  mirrored: { transform: [{ scaleX: -1 }] },
  backButtonSpace: { height: TOUCH_TARGET },
  texts: { gap: 2, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  besideArt: { marginEnd: 64 },
  description: { marginTop: spacing.sm },
});
