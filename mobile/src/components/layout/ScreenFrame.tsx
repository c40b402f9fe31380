import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_INSET, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { ScreenHeaderProps } from './ScreenHeader';
import { TopBar } from './TopBar';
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

/** The scroll offset at which the header's title has passed under the top bar. */
const TITLE_HIDDEN_OFFSET = 64;

interface ScreenFrameProps extends RefreshProps, Pick<ScreenHeaderProps, 'title' | 'onBack'> {
  renderScrollView: (scrollProps: ScrollProps) => ReactNode;
}

/** What scrolling and virtualized screens share: top bar, insets, keyboard and refresh. */
export function ScreenFrame({
  renderScrollView,
  title,
  onBack,
  onRefresh,
  isRefreshing = false,
}: ScreenFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  return (
    // Android's edge-to-edge mode does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <TopBar isOpaque={isScrolled} title={isTitleHidden ? title : undefined} onBack={onBack} />
      {renderScrollView({
        contentContainerStyle: [styles.content, { paddingBottom: bottomInset + spacing.xxl }],
        keyboardShouldPersistTaps: 'handled',
        scrollEventThrottle: 32,
        onScroll: ({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > spacing.sm);
          setIsTitleHidden(contentOffset.y > TITLE_HIDDEN_OFFSET);
        },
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
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_INSET },
}));
