import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import type { SettingsScreenProps } from '../../../navigation/settingsRoutes';
import { TopicCard } from '../TopicCard';

const PRIVACY_SECTIONS = [
  { key: 'access', icon: 'people-outline', tone: 'primary' },
  { key: 'storedData', icon: 'folder-outline', tone: 'accent' },
  { key: 'device', icon: 'lock-closed-outline', tone: 'success' },
  { key: 'messages', icon: 'notifications-outline', tone: 'warning' },
  { key: 'tracking', icon: 'eye-off-outline', tone: 'primary' },
  { key: 'rights', icon: 'hand-left-outline', tone: 'accent' },
] as const;

export function PrivacyScreen({ navigation }: SettingsScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <Screen
      overline={t('about.overline')}
      title={t('about.privacy.title')}
      description={t('about.privacy.intro')}
      onBack={navigation.goBack}
    >
      {PRIVACY_SECTIONS.map(({ key, icon, tone }) => (
        <TopicCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`about.privacy.sections.${key}.title`)}
          body={t(`about.privacy.sections.${key}.body`)}
        />
      ))}
    </Screen>
  );
}
