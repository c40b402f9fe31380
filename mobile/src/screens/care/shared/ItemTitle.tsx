import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/text/AppText';
import { spacing } from '../../../theme/metrics';

interface ItemTitleProps {
  title: string;
  /** Badges, which wrap under the title when they do not fit beside it. */
  children?: ReactNode;
}

export function ItemTitle({ title, children }: ItemTitleProps) {
  return (
    <View style={styles.row}>
      <AppText variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.row, styles.badges]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  badges: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
