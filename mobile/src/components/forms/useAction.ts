import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n/errorMessages';
import { useOverlays } from '../overlays/OverlayProvider';

interface ActionRunner {
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
}

/** Runs a request that has no form, and shows its failure as a toast. */
export function useAction(): ActionRunner {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);

  function runAction(action: () => Promise<unknown>) {
    setIsRunning(true);
    void action()
      .catch((error: unknown) => showToast(translateError(t, error), 'error'))
      .finally(() => setIsRunning(false));
  }

  return { runAction, isRunning };
}
