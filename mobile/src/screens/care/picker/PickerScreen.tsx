import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SkeletonRows } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/surfaces/Card';
import { IconSquare } from '../../../components/surfaces/IconSquare';
import { AppText } from '../../../components/text/AppText';
import { useDossiers } from '../../../hooks/care/useDossiers';
import type { CareScreenProps } from '../../../navigation/routes';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { CheckAgainButton } from '../shared/CheckAgainButton';
import { ItemRow } from '../shared/ItemRow';
import { SyncedListScreen } from '../shared/SyncedListScreen';
import { useDossierDescription } from './useDossierDescription';

export function PickerScreen({ navigation }: CareScreenProps<'Picker'>) {
  const { t } = useTranslation();
  const { dossiers, selectDossier } = useDossiers();
  const describeDossier = useDossierDescription();
  const inviteButtonProps = {
    label: t('care.picker.enterCode'),
    onPress: () => navigation.navigate('AcceptInvite'),
  };

  return (
    <SyncedListScreen
      overline={t('care.picker.overline')}
      title={t('care.picker.title')}

      items={dossiers}
      getKey={({ id }) => id}
      renderItem={(dossier) => (
        <Card
          accessibilityLabel={`${dossier.practice.name}, ${describeDossier(dossier)}`}
          onPress={() => selectDossier(dossier.id)}
        >
          <ItemRow
            leading={
              dossier.archivedAt ? (
                <IconSquare icon="archive-outline" tone="neutral" />
              ) : (
                <IconSquare icon="heart-outline" tone="accent" />
              )
            }
          >
            <AppText variant="cardTitle">{dossier.practice.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {describeDossier(dossier)}
            </AppText>
          </ItemRow>
        </Card>
      )}
      footer={<Button variant="text" icon="add" {...inviteButtonProps} />}
      skeleton={<SkeletonRows rowCount={2} />}
      emptyState={
        <EmptyState
          illustration={ILLUSTRATIONS.emptyState}
          title={t('care.picker.emptyTitle')}
          message={t('care.picker.emptyMessage')}
        >
          <Button {...inviteButtonProps} />
          <CheckAgainButton />
        </EmptyState>
      }
    />
  );
}
