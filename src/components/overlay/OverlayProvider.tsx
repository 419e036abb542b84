import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { v4 as generateId } from 'uuid';
import { FullScreenPanel } from './FullScreenPanel';
import {
  OverlayContext,
  type OverlayOptions,
  type Overlays,
  type ToastOptions,
} from './OverlayContext';
import { OverlayPanel, type OverlayPanelProps } from './OverlayPanel';
import { Toast } from './Toast';

type OpenPanel = Omit<OverlayPanelProps, 'isTopmost'> & { id: string };

/** Hosts sheets, dialogs and toasts in the app's own view tree, where they can stack on both platforms. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [panels, setPanels] = useState<OpenPanel[]>([]);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const overlays = useMemo((): Overlays => {
    function showOverlay<Result>({
      renderContent,
      ...options
    }: OverlayOptions<Result>): Promise<Result | undefined> {
      Keyboard.dismiss();
      return new Promise(resolve => {
        const id = generateId();
        const close = (result?: Result): void => {
          setPanels(current => current.filter(panel => panel.id !== id));
          resolve(result);
        };
        setPanels(current => [
          ...current,
          { ...options, id, children: renderContent(close), onDismiss: () => close() },
        ]);
      });
    }
    return { showOverlay, showToast: setToast };
  }, []);

  return (
    <OverlayContext value={overlays}>
      <View aria-hidden={panels.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {panels.map(({ id, ...panel }, index) => {
        const Panel = panel.presentation === 'fullScreen' ? FullScreenPanel : OverlayPanel;
        return <Panel key={id} {...panel} isTopmost={index === panels.length - 1} />;
      })}
      {toast && <Toast toast={toast} onHide={hideToast} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
