import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/surfaces/Icon';
import { spacing } from '../../../theme/metrics';
import { useIsCompactLayout, useIsNarrowLayout } from '../../../theme/useIsCompactLayout';

interface ItemRowProps {
  /** Moves above the text in a compact layout. */
  leading?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The content of a card that opens an item: a leading square, lines of text and a chevron. */
export function ItemRow({ leading, children, style }: ItemRowProps) {
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.row, style]}>
      {!isCompact && leading}
      <View style={styles.texts}>
        {isCompact && leading ? <View style={styles.stackedLeading}>{leading}</View> : null}
        {children}
      </View>
      {!isNarrow && <Icon name="chevron-forward" color="textSecondary" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  stackedLeading: { alignSelf: 'flex-start', marginBottom: spacing.sm },
});
