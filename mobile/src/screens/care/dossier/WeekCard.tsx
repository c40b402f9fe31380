import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/surfaces/Card';
import { Icon } from '../../../components/surfaces/Icon';
import { Illustration } from '../../../components/surfaces/Illustration';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { joinLabelParts } from '../../../i18n/textTransforms';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { spacing } from '../../../theme/metrics';
import { useIsCompactLayout, useIsNarrowLayout } from '../../../theme/useIsCompactLayout';
import { TrimesterProgress } from './TrimesterProgress';
import { usePregnancySummary } from './usePregnancySummary';

interface WeekCardProps {
  dossier: Schema<'ClientDossier'>;
  onPress?: () => void;
}

/** The longest week text that fits beside the picture in the display size. */
const MAX_DISPLAY_LENGTH = 7;
/** The screen width that the insets and the week text need; the picture gets the rest. */
const RESERVED_WIDTH = 278;

export function WeekCard({ dossier, onPress }: WeekCardProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();
  const { trimester, elapsedDayCount, trimesterText, weekText, ageText, dueText, countdownText } =
    usePregnancySummary(dossier);
  const displayVariant = weekText.length > MAX_DISPLAY_LENGTH ? 'displaySmall' : 'display';
  const accessibilityLabel = joinLabelParts(
    t('care.dossier.open'),
    weekText,
    ageText,
    dueText,
    countdownText,
  );

  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <View style={styles.top}>
        <View style={styles.texts}>
          <Overline color="success">{trimesterText}</Overline>
          <AppText variant={isNarrow ? 'title' : displayVariant}>{weekText}</AppText>
          {ageText !== null && (
            <AppText variant="caption" color="textSecondary">
              {ageText}
            </AppText>
          )}
        </View>
        {!isCompact && (
          <Illustration
            source={ILLUSTRATIONS[`trimester${trimester}`]}
            width={isNarrow ? 76 : Math.min(width - RESERVED_WIDTH, 112)}
            style={styles.illustration}
          />
        )}
      </View>
      <TrimesterProgress elapsedDayCount={elapsedDayCount} />
      <View style={styles.bottom}>
        <View style={styles.dates}>
          <AppText variant="captionStrong">{dueText}</AppText>
          {countdownText !== null && (
            <AppText variant="caption" color="textSecondary">
              {countdownText}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" color="textSecondary" size={18} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2, paddingBottom: spacing.md },
  illustration: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginBottom: -6 },
  bottom: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  dates: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
