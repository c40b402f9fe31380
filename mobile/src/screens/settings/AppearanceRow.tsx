import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../components/controls/RadioRow';
import { Sheet } from '../../components/overlays/Sheet';
import { ListRow } from '../../components/surfaces/ListRow';
import { usePreferences } from '../../hooks/device/usePreferences';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline', tone: 'success' },
  { value: 'light', icon: 'sunny-outline', tone: 'warning' },
  { value: 'dark', icon: 'moon-outline', tone: 'primary' },
] as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const { appearance, setAppearance } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        tone="warning"
        title={t('settings.appearance.label')}
        description={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('settings.appearance.label')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup">
          {APPEARANCE_OPTIONS.map(({ value, icon, tone }) => (
            <RadioRow
              key={value}
              icon={icon}
              tone={tone}
              title={t(`settings.appearance.${value}`)}
              isSelected={value === appearance}
              onSelect={() => {
                setAppearance(value);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
