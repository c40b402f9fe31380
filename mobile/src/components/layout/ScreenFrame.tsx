import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  View,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_INSET, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useBottomInset } from './useBottomInset';

export interface RefreshProps {
  /** Enables pull-to-refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'onScroll' | 'scrollEventThrottle'
> & { refreshControl?: ReactElement<RefreshControlProps> };

interface ScreenFrameProps extends RefreshProps {
  renderScrollView: (scrollProps: ScrollProps) => ReactNode;
}

/** What scrolling and virtualized screens share: background, insets, keyboard and refresh. */
export function ScreenFrame({
  renderScrollView,
  onRefresh,
  isRefreshing = false,
}: ScreenFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    // Android's edge-to-edge mode does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {renderScrollView({
        contentContainerStyle: [styles.content, { paddingBottom: bottomInset + spacing.xxl }],
        keyboardShouldPersistTaps: 'handled',
        scrollEventThrottle: 32,
        onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm),
        refreshControl: onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={top}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        ),
      })}
      {isScrolled && <View style={[styles.statusBarCover, { height: top }]} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_INSET },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    backgroundColor: colors.background,
  },
}));
