import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getWeeksAround } from '../../content/calendar';
import { SCREEN_INSET, spacing, TOUCH_TARGET } from '../../theme/metrics';
import { WeekChip } from './WeekChip';

interface WeekStripProps {
  selectedWeek: number;
  onSelect: (week: number) => void;
}

/** As many weeks around the selected one as fit the screen's width. */
export function WeekStrip({ selectedWeek, onSelect }: WeekStripProps) {
  const { width } = useWindowDimensions();
  const chipCount = Math.floor((width - 2 * SCREEN_INSET) / (TOUCH_TARGET + spacing.xs));
  return (
    <View style={styles.strip}>
      {getWeeksAround(selectedWeek, chipCount).map((week) => (
        <WeekChip key={week} week={week} isSelected={week === selectedWeek} onSelect={onSelect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
});
