import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { RadioRow } from '../../../components/controls/RadioRow';
import { Touchable } from '../../../components/controls/Touchable';
import { Sheet } from '../../../components/overlays/Sheet';
import { Icon } from '../../../components/surfaces/Icon';
import { ListGroup } from '../../../components/surfaces/ListGroup';
import { Overline } from '../../../components/text/Overline';
import { useDossiers } from '../../../hooks/care/useDossiers';
import { spacing, TOUCH_TARGET } from '../../../theme/metrics';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { useDossierDescription } from './useDossierDescription';

interface DossierSwitcherProps {
  onEnterCode: () => void;
}

/** The practice's name, which opens the list of dossiers when there are several. */
export function DossierSwitcher({ onEnterCode }: DossierSwitcherProps) {
  const { t } = useTranslation();
  const { dossiers, selectDossier } = useDossiers();
  const { id: activeId, practice } = useRequiredDossier();
  const describeDossier = useDossierDescription();
  const [isOpen, setIsOpen] = useState(false);
  // The name is Dutch: Overline's Turkish casing would give it a dotted İ.
  const name = (
    <Overline accessibilityLabel={practice.name} style={styles.name}>
      {practice.name.toUpperCase()}
    </Overline>
  );

  if (dossiers.length < 2) return <View style={styles.row}>{name}</View>;
  return (
    <>
      <Touchable
        accessibilityLabel={t('care.picker.switchLabel', { practice: practice.name })}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        {name}
        <Icon name="chevron-down" color="accent" size={16} />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('care.picker.switchTitle')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {dossiers.map((dossier) => (
            <RadioRow
              key={dossier.id}
              title={dossier.practice.name}
              description={describeDossier(dossier)}
              isSelected={dossier.id === activeId}
              onSelect={() => {
                setIsOpen(false);
                selectDossier(dossier.id);
              }}
            />
          ))}
        </ListGroup>
        <Button
          variant="text"
          icon="add"
          label={t('care.picker.enterCode')}
          onPress={() => {
            setIsOpen(false);
            onEnterCode();
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
});
