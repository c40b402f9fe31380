import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CALENDAR_WEEKS } from '../../content/calendar';
import { usePreferences } from '../../hooks/device/usePreferences';
import { SCREEN_INSET, spacing, TOUCH_TARGET } from '../../theme/metrics';
import { WeekChip } from './WeekChip';

interface WeekStripProps {
  selectedWeek: number;
  onSelect: (week: number) => void;
}

const CHIP_GAP = spacing.sm;

/**
 * All weeks in a row that scrolls to the selected one. iOS and Android count a right-to-left scroll
 * offset from different edges, so the row is always left-to-right and its weeks are reversed.
 */
export function WeekStrip({ selectedWeek, onSelect }: WeekStripProps) {
  const { width } = useWindowDimensions();
  const { isRightToLeft } = usePreferences();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const weeks = isRightToLeft ? [...CALENDAR_WEEKS].reverse() : CALENDAR_WEEKS;
  const chipStart = SCREEN_INSET + weeks.indexOf(selectedWeek) * (TOUCH_TARGET + CHIP_GAP);
  const offset = Math.max(chipStart - (width - TOUCH_TARGET) / 2, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [isMotionReduced, offset]);

  return (
    <View style={[styles.strip, { direction: 'ltr' }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        // The first scroll has no effect before the content is measured.
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offset, animated: false })}
        contentContainerStyle={styles.content}
      >
        {weeks.map((week) => (
          <WeekChip key={week} week={week} isSelected={week === selectedWeek} onSelect={onSelect} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_INSET },
  content: { gap: CHIP_GAP, paddingHorizontal: SCREEN_INSET },
});
