import { getTrimester } from '@kiem/common/pregnancy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/surfaces/Card';
import { Illustration } from '../../components/surfaces/Illustration';
import { Heading } from '../../components/text/Heading';
import { CALENDAR_WEEKS } from '../../content/calendar';
import { spacing } from '../../theme/metrics';
import { COMPARISON_ILLUSTRATIONS } from './comparisonIllustrations';
import { WeekChip } from './WeekChip';

interface WeekPickerProps {
  selectedWeek: number | null;
  onSelect: (week: number) => void;
}

const TRIMESTERS = [
  { trimester: 1, illustration: COMPARISON_ILLUSTRATIONS.strawberry },
  { trimester: 2, illustration: COMPARISON_ILLUSTRATIONS.avocado },
  { trimester: 3, illustration: COMPARISON_ILLUSTRATIONS.watermelon },
] as const;

export function WeekPicker({ selectedWeek, onSelect }: WeekPickerProps) {
  const { t } = useTranslation();
  return TRIMESTERS.map(({ trimester, illustration }) => (
    <Card key={trimester} style={styles.card}>
      <View style={styles.header}>
        <Illustration source={illustration} width={56} />
        <Heading variant="cardTitle" style={styles.title}>
          {t(`extras.picker.trimester${trimester}`)}
        </Heading>
      </View>
      <View style={styles.grid}>
        {CALENDAR_WEEKS.filter((week) => getTrimester(week) === trimester).map((week) => (
          <View key={week} style={styles.cell}>
            <WeekChip week={week} isSelected={week === selectedWeek} isOnCard onSelect={onSelect} />
          </View>
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '20%', alignItems: 'center' },
});
