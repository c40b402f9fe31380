import { useEffect } from 'react';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, SCREEN_INSET, spacing } from '../../theme/metrics';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../surfaces/Icon';
import { AppText } from '../text/AppText';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

const TOAST_DURATION_MS = 5000;

export interface ToastContent {
  message: string;
  tone: keyof typeof TOAST_ICONS;
}

interface ToastProps {
  content: ToastContent;
  /** Called with null when the toast expires. */
  onChange: (content: null) => void;
}

export function Toast({ content, onChange }: ToastProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(content.message);

  useEffect(() => {
    const timer = setTimeout(() => onChange(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onChange]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.toast, { top: top + spacing.sm }]}
    >
      <Icon name={TOAST_ICONS[content.tone]} color="background" />
      <AppText role="alert" variant="captionStrong" color="background" style={styles.message}>
        {content.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    start: SCREEN_INSET,
    end: SCREEN_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.text,
    borderRadius: radius.card,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
