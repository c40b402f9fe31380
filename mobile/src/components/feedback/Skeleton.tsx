import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { Card } from '../surfaces/Card';

/** Pulses its placeholder shapes and announces them as one "Loading" element. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width = '100%', height }: SkeletonBlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

/** Placeholders for cards that have an icon square and two lines of text. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} style={styles.row}>
      <SkeletonBlock width={48} height={48} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={18} />
        <SkeletonBlock width="80%" height={12} />
      </View>
    </Card>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.md },
  block: { backgroundColor: colors.border, borderRadius: radius.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
