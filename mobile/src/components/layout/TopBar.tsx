import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_INSET, spacing, TOUCH_TARGET } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { BarText } from '../text/BarText';
import { ACCENT_TAG } from '../text/Heading';

interface TopBarProps {
  /** True while content is under the bar. */
  isOpaque: boolean;
  title?: string;
  onBack?: () => void;
}

const FADE_MS = 120;

/** Keeps the back button in reach and the status bar readable while the screen scrolls. */
export function TopBar({ isOpaque, title, onBack }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(FADE_MS)}
          exiting={FadeOut.duration(FADE_MS)}
          style={[styles.background, onBack && styles.divided]}
        />
      )}
      {onBack && (
        <View style={styles.row}>
          <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />
          {title ? (
            <BarText
              aria-hidden
              variant="label"
              align="center"
              numberOfLines={1}
              style={styles.title}
            >
              {title.split(ACCENT_TAG).join('')}
            </BarText>
          ) : null}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
  background: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  divided: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, marginEnd: TOUCH_TARGET, paddingHorizontal: spacing.sm },
}));
