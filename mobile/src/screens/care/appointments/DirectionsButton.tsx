import type { Schema } from '@kiem/common/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { ListGroup } from '../../../components/surfaces/ListGroup';
import { ListRow } from '../../../components/surfaces/ListRow';
import { isolateLeftToRight } from '../../../i18n/textTransforms';
import { formatAddress, useContactActions } from '../practice/useContactActions';

interface DirectionsButtonProps {
  practice: Schema<'PracticeDetails'>;
  location: string | null;
}

/** `location` is free text: a room of the practice or a place elsewhere, so the user chooses. */
export function DirectionsButton({ practice, location }: DirectionsButtonProps) {
  const { t } = useTranslation();
  const { openDirections } = useContactActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('care.appointments.directions');
  const practiceAddress = formatAddress(practice);

  function selectDestination(destination: string) {
    setIsSheetOpen(false);
    void openDirections(destination);
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="navigate-outline"
        label={label}
        onPress={() => (location ? setIsSheetOpen(true) : selectDestination(practiceAddress))}
      />
      {location ? (
        <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            <ListRow
              icon="location-outline"
              tone="success"
              label={t('care.appointments.location')}
              title={location}
              onPress={() => selectDestination(location)}
            />
            <ListRow
              icon="home-outline"
              tone="warning"
              title={practice.name}
              description={isolateLeftToRight(practiceAddress)}
              onPress={() => selectDestination(practiceAddress)}
            />
          </ListGroup>
        </Sheet>
      ) : null}
    </>
  );
}
