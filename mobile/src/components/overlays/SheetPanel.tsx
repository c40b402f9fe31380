import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { IconButton } from '../controls/IconButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import type { IconName } from '../surfaces/Icon';
import { IconSquare } from '../surfaces/IconSquare';
import { Heading } from '../text/Heading';
import { useDragToClose } from './useDragToClose';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Pass false when the children have a cancel button. */
  hasCloseButton?: boolean;
}

const TRANSITION_MS = 250;

export function SheetPanel({
  title,
  onClose,
  children,
  icon,
  tone,
  hasCloseButton = true,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const { gesture, dragStyle } = useDragToClose(onClose, !isScrolled);
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={SlideInDown.duration(TRANSITION_MS)}
        exiting={SlideOutDown.duration(TRANSITION_MS)}
        style={[styles.slider, { marginTop: top + spacing.xxl }]}
      >
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.panel, dragStyle]}>
            <View style={styles.handle} />
            <ScrollView
              bounces={false}
              scrollEventThrottle={32}
              onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
            >
              {icon && !isCompact && <IconSquare icon={icon} tone={tone} />}
              <View style={styles.titleRow}>
                <Heading style={styles.title}>{title}</Heading>
                {hasCloseButton && (
                  <IconButton
                    icon="close"
                    accessibilityLabel={t('common.close')}
                    onPress={onClose}
                  />
                )}
              </View>
              {children}
            </ScrollView>
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  // The slide transition would overwrite the drag's transform, so each has a view of its own.
  slider: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
