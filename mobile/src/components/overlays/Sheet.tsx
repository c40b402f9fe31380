import { use, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler } from 'react-native';

import { ThemeVariantContext } from '../../theme/useTheme';
import { useOverlays } from './OverlayProvider';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/** A bottom sheet. Its children render in the OverlayProvider, outside the navigation context. */
export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  return isOpen ? <SheetPortal {...panelProps} /> : null;
}

function SheetPortal(panelProps: SheetPanelProps) {
  const id = useId();
  const { setSheet } = useOverlays();
  const themeVariant = use(ThemeVariantContext);
  const closeSheet = useEffectEvent(panelProps.onClose);

  useLayoutEffect(() => {
    setSheet(
      id,
      <ThemeVariantContext value={themeVariant}>
        <SheetPanel {...panelProps} />
      </ThemeVariantContext>,
    );
    return () => setSheet(id, null);
  }, [id, panelProps, setSheet, themeVariant]);

  // Subscribes once: the newest listener runs first, and that must stay the lock's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return null;
}
