import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { useOverlays } from '../../components/overlays/OverlayProvider';
import { Footnote } from '../../components/text/Footnote';
import { useInvites } from '../../hooks/account/useInvites';
import { usePendingInviteCode } from '../../hooks/account/usePendingInviteCode';
import { useSession } from '../../hooks/account/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import type { Invite } from './invite/inviteCode';
import { InviteCodeForm } from './invite/InviteCodeForm';
import { InviteSummary } from './invite/InviteSummary';
import { LinkDossierForm } from './invite/LinkDossierForm';
import { SignedOutInviteSteps } from './invite/SignedOutInviteSteps';

export function AcceptInviteScreen({ navigation, route }: RootScreenProps<'AcceptInvite'>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { isSignedIn } = useSession();
  const { setPendingInviteCode } = useInvites();
  const pendingCode = usePendingInviteCode();
  const [invite, setInvite] = useState<Invite | null>(null);
  // A link that is opened while another invite is on screen replaces that invite.
  const isInviteCurrent = invite !== null && (pendingCode === null || pendingCode === invite.code);

  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingInviteCode(null)),
    [navigation, setPendingInviteCode],
  );

  function showInvite(foundInvite: Invite) {
    setInvite(foundInvite);
    setPendingInviteCode(null);
  }

  function openSignIn(code: string, email?: string) {
    setPendingInviteCode(code);
    navigation.navigate('SignIn', { email });
  }

  function openLinkedDossier() {
    showToast(t('auth.invite.linked'));
    navigation.popTo('Tabs', { screen: 'Care' });
  }

  return (
    <Screen
      overline={t('auth.invite.overline')}
      title={t('auth.invite.title')}
      description={isInviteCurrent ? undefined : t('auth.invite.intro')}
      onBack={navigation.goBack}
      gap={spacing.lg}
    >
      {isInviteCurrent ? (
        <>
          <InviteSummary invite={invite} />
          {isSignedIn ? (
            <LinkDossierForm
              invite={invite}
              isConfirmed={route.params?.confirmedCode === invite.code}
              onLinked={openLinkedDossier}
            />
          ) : (
            <SignedOutInviteSteps
              invite={invite}
              onSignIn={(email) => openSignIn(invite.code, email)}
            />
          )}
          <Footnote icon="lock-closed-outline">{t('auth.invite.assurance')}</Footnote>
        </>
      ) : (
        <InviteCodeForm key={pendingCode} linkedCode={pendingCode} onFound={showInvite} />
      )}
    </Screen>
  );
}
