import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { ListGroup } from '../../components/surfaces/ListGroup';
import { ListRow } from '../../components/surfaces/ListRow';
import { useSession } from '../../hooks/account/useSession';
import { isolateLeftToRight } from '../../i18n/textTransforms';
import type { SettingsScreenProps } from '../../navigation/settingsRoutes';
import { AppearanceRow } from './AppearanceRow';
import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: SettingsScreenProps<'SettingsOverview'>) {
  const { t } = useTranslation();
  const { user } = useSession();

  return (
    <Screen overline={t('settings.overline')} title={t('settings.title')}>
      <ListGroup>
        <LanguageRow />
        <AppearanceRow />
        <NotificationsRow />
      </ListGroup>

      <SectionHeading>{t('settings.sections.account')}</SectionHeading>
      <ListGroup>
        <ListRow
          icon="mail-outline"
          tone="accent"
          title={t('settings.contact.email.link')}
          description={user ? isolateLeftToRight(user.email) : undefined}
          onPress={() => navigation.navigate('ChangeContact', { channel: 'email' })}
        />
        <ListRow
          icon="phone-portrait-outline"
          tone="success"
          title={t('settings.contact.sms.link')}
          description={
            user?.phoneDisplay
              ? isolateLeftToRight(user.phoneDisplay)
              : t('settings.contact.noPhone')
          }
          onPress={() => navigation.navigate('ChangeContact', { channel: 'sms' })}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.password.link')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="add-circle-outline"
          tone="warning"
          title={t('settings.enterInviteCode')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      </ListGroup>

      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.link')}
          description={t('settings.about.description')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>

      <SignOutButton variant="outlined" />
      <Button
        variant="text"
        tone="danger"
        label={t('settings.deleteAccount.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
