import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { spacing } from '../../theme/metrics';
import { ScreenFrame, type RefreshProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, RefreshProps {
  children: ReactNode;
  /** The space between children. */
  gap?: number;
  scrollRef?: Ref<ScrollViewInstance>;
}

export function Screen({
  children,
  gap = spacing.md,
  scrollRef,
  onRefresh,
  isRefreshing,
  ...headerProps
}: ScreenProps) {
  return (
    <ScreenFrame
      title={headerProps.title}
      onBack={headerProps.onBack}
      onRefresh={onRefresh}
      isRefreshing={isRefreshing}
      renderScrollView={(scrollProps) => (
        <ScrollView ref={scrollRef} {...scrollProps}>
          <ScreenHeader {...headerProps} />
          <View style={[styles.body, { gap }, Boolean(headerProps.title) && styles.belowTitle]}>
            {children}
          </View>
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  belowTitle: { paddingTop: spacing.md },
});
