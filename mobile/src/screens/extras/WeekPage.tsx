import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Sheet } from '../../components/overlays/Sheet';
import { Card } from '../../components/surfaces/Card';
import { AppText } from '../../components/text/AppText';
import { Footnote } from '../../components/text/Footnote';
import { Heading } from '../../components/text/Heading';
import { getCalendarWeek, loadCalendarContent } from '../../content/calendar';
import { useLanguage } from '../../i18n/useLanguage';
import { spacing } from '../../theme/metrics';
import { SizeCard } from './SizeCard';
import { WeekPicker } from './WeekPicker';
import { WeekStrip } from './WeekStrip';

interface WeekPageProps {
  week: number;
  onSelectWeek: (week: number) => void;
}

const TOPICS = ['baby', 'you', 'arrange'] as const;

export function WeekPage({ week, onSelectWeek }: WeekPageProps) {
  const { t } = useTranslation();
  const content = loadCalendarContent(useLanguage());
  const calendarWeek = getCalendarWeek(content, week);
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('baby');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useAnnouncement(calendarWeek.title);

  function selectPickedWeek(pickedWeek: number) {
    setIsPickerOpen(false);
    onSelectWeek(pickedWeek);
  }

  return (
    <>
      <WeekStrip selectedWeek={week} onSelect={onSelectWeek} />
      <SizeCard week={week} comparisons={content.comparisons} />
      <Card style={styles.topic}>
        <Heading>{calendarWeek.title}</Heading>
        <SegmentedControl
          options={TOPICS.map((value) => ({ value, label: t(`extras.topics.${value}`) }))}
          value={topic}
          onChange={setTopic}
        />
        <AppText>{calendarWeek[topic]}</AppText>
      </Card>
      <Button
        variant="outlined"
        size="small"
        icon="grid-outline"
        label={t('extras.picker.open')}
        onPress={() => setIsPickerOpen(true)}
      />
      <Footnote icon="information-circle-outline">{t('extras.disclaimer')}</Footnote>
      <Sheet
        isOpen={isPickerOpen}
        title={t('extras.picker.open')}
        onClose={() => setIsPickerOpen(false)}
      >
        <WeekPicker selectedWeek={week} onSelect={selectPickedWeek} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.md },
});
