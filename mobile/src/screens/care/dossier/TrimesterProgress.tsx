import { PREGNANCY_LENGTH_DAYS } from '@kiem/common/pregnancy';
import { clamp } from 'react-native-reanimated';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/metrics';

const TRIMESTER_DAY_RANGES = [
  [0, 13 * 7],
  [13 * 7, 27 * 7],
  [27 * 7, PREGNANCY_LENGTH_DAYS],
] as const;

export function TrimesterProgress({ elapsedDayCount }: { elapsedDayCount: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {TRIMESTER_DAY_RANGES.map(([firstDay, lastDay]) => {
        const fraction = clamp((elapsedDayCount - firstDay) / (lastDay - firstDay), 0, 1);
        return (
          <View key={firstDay} style={styles.track}>
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    backgroundColor: colors.track,
    borderRadius: radius.full,
  },
  fill: { backgroundColor: colors.primary, borderRadius: radius.full },
}));
