import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Card } from '../../../components/surfaces/Card';
import { IconSquare } from '../../../components/surfaces/IconSquare';
import { AppText } from '../../../components/text/AppText';
import { isolateLeftToRight } from '../../../i18n/textTransforms';
import { spacing } from '../../../theme/metrics';
import { useIsCompactLayout } from '../../../theme/useIsCompactLayout';
import { formatInviteCode, type Invite } from './inviteCode';

export function InviteSummary({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  useAnnouncement(invite.practiceName);
  return (
    <Card style={styles.card}>
      {!isCompact && <IconSquare icon="checkmark" tone="success" />}
      <View style={styles.texts}>
        <AppText variant="cardTitle">{invite.practiceName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('auth.invite.summary', {
            city: invite.practiceCity,
            code: isolateLeftToRight(formatInviteCode(invite.code)),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
