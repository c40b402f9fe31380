import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/surfaces/Card';
import { Illustration } from '../../components/surfaces/Illustration';
import { AppText } from '../../components/text/AppText';
import { Heading } from '../../components/text/Heading';
import { Overline } from '../../components/text/Overline';
import { getCompletedWeeks, type CalendarContent } from '../../content/calendar';
import { getComparisonKey } from '../../content/comparisons';
import { isolateLeftToRight } from '../../i18n/textTransforms';
import { spacing } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { COMPARISON_ILLUSTRATIONS } from './comparisonIllustrations';
import { Measurements } from './Measurements';

interface SizeCardProps {
  week: number;
  comparisons: CalendarContent['comparisons'];
}

const ILLUSTRATION_WIDTH_RATIO = 0.36;

export function SizeCard({ week, comparisons }: SizeCardProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const comparisonKey = getComparisonKey(week);
  const completedWeeks = getCompletedWeeks(week);

  return (
    <Card style={styles.card}>
      <View style={[styles.summary, !isCompact && styles.row]}>
        <Illustration
          source={COMPARISON_ILLUSTRATIONS[comparisonKey]}
          width={width * ILLUSTRATION_WIDTH_RATIO}
          style={styles.illustration}
        />
        <View style={[styles.texts, !isCompact && styles.rowTexts]}>
          <Overline>{t('extras.week', { week })}</Overline>
          <Heading>{comparisons[comparisonKey]}</Heading>
          <AppText variant="caption" color="textSecondary">
            {t('extras.range', {
              from: isolateLeftToRight(`${completedWeeks}+0`),
              to: isolateLeftToRight(`${completedWeeks}+6`),
            })}
          </AppText>
        </View>
      </View>
      <Measurements completedWeeks={completedWeeks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  illustration: { alignSelf: 'center' },
  texts: { gap: spacing.xs },
  rowTexts: { flex: 1 },
});
