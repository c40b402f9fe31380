import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/layout/Screen';
import { ListGroup } from '../../../components/surfaces/ListGroup';
import { ListRow } from '../../../components/surfaces/ListRow';
import { Footnote } from '../../../components/text/Footnote';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';
import type { CareScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/metrics';
import { SyncBanner } from '../shared/SyncBanner';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { UrgentCard } from './UrgentCard';
import { formatAddress, useContactActions } from './useContactActions';

/**
 * Accents all but the first word: "Verloskundigen <accent>De Linde</accent>".
 * A short word such as "De" stays on one line with the next.
 */
function addAccent(practiceName: string): string {
  return practiceName.replace(/ (\S{1,3}) /g, ' $1\u00A0').replace(/ (.+)/, ' <accent>$1</accent>');
}

export function PracticeScreen({ navigation }: CareScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const dossier = useRequiredDossier();
  const { isRefreshing, refresh } = useSyncStatus();
  const { openDirections, callNumber, composeMail } = useContactActions();
  const { practice } = dossier;
  const address = formatAddress(practice);

  return (
    <Screen
      overline={t('care.practice.overline')}
      title={addAccent(practice.name)}
      onBack={() => navigation.goBack()}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      <SyncBanner />
      <UrgentCard dossier={dossier}>
        <Button
          variant="text"
          tone="danger"
          label={t('care.urgent.whenToCall')}
          onPress={() => navigation.navigate('Urgent')}
          style={styles.link}
        />
      </UrgentCard>
      <ListGroup>
        <ListRow
          icon="navigate-outline"
          label={t('care.practice.address')}
          title={address}
          isLeftToRight
          accessibilityHint={t('care.practice.addressHint')}
          onPress={() => openDirections(address)}
        />
        <ListRow
          icon="call-outline"
          tone="success"
          label={t('care.practice.phone')}
          title={practice.phoneDisplay}
          isLeftToRight
          accessibilityHint={t('care.practice.phoneHint')}
          onPress={() => callNumber(practice.phone)}
        />
        <ListRow
          icon="mail-outline"
          tone="accent"
          label={t('care.practice.email')}
          title={practice.email}
          isLeftToRight
          accessibilityHint={t('care.practice.emailHint')}
          onPress={() => composeMail(practice.email)}
        />
      </ListGroup>
      <Footnote icon="information-circle-outline">{t('care.practice.emailNote')}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: -spacing.sm },
});
