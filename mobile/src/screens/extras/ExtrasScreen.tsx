import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { usePreferences } from '../../hooks/device/usePreferences';
import { ExternalLinks } from './ExternalLinks';
import { WeekPage } from './WeekPage';
import { WeekPicker } from './WeekPicker';

export function ExtrasScreen() {
  const { t } = useTranslation();
  const { lastExtrasWeek: week, setLastExtrasWeek } = usePreferences();
  const scrollRef = useRef<ScrollViewInstance>(null);

  function selectWeek(selectedWeek: number) {
    setLastExtrasWeek(selectedWeek);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      overline={t('extras.overline')}
      title={t('extras.title')}
      description={week === null ? t('extras.picker.intro') : undefined}
      scrollRef={scrollRef}
    >
      {week === null ? (
        <WeekPicker selectedWeek={null} onSelect={selectWeek} />
      ) : (
        <WeekPage week={week} onSelectWeek={selectWeek} />
      )}
      <ExternalLinks />
    </Screen>
  );
}
