import { use, useEffect, useId, useLayoutEffect } from 'react';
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
  const { onClose } = panelProps;

  useLayoutEffect(() => {
    setSheet(
      id,
      <ThemeVariantContext value={themeVariant}>
        <SheetPanel {...panelProps} />
      </ThemeVariantContext>,
    );
    return () => setSheet(id, null);
  }, [id, panelProps, setSheet, themeVariant]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return null;
}
