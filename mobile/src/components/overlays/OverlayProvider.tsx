import { createContext, Fragment, use, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast, type ToastContent } from './Toast';

interface OverlayActions {
  /** Shows `sheet` above the screens, or removes it when null. */
  setSheet: (id: string, sheet: ReactNode) => void;
  showToast: (message: string, tone?: ToastContent['tone']) => void;
}

const OverlayContext = createContext<OverlayActions | null>(null);

/** Hosts sheets and toasts in the view tree: a native Modal would draw above the lock screen. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const [toast, setToast] = useState<ToastContent | null>(null);

  const actions = useMemo<OverlayActions>(
    () => ({
      setSheet: (id, sheet) =>
        setSheets((current) => {
          const next = new Map(current);
          if (sheet === null) next.delete(id);
          else next.set(id, sheet);
          return next;
        }),
      showToast: (message, tone = 'success') => setToast({ message, tone }),
    }),
    [],
  );

  return (
    <OverlayContext value={actions}>
      <View aria-hidden={sheets.size > 0} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {[...sheets].map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
      {toast && <Toast content={toast} onChange={setToast} />}
    </OverlayContext>
  );
}

export function useOverlays(): OverlayActions {
  const actions = use(OverlayContext);
  if (!actions) throw new Error('useOverlays requires an OverlayProvider ancestor.');
  return actions;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
