import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH } from './theme';
import { ToastBar, type ToastAction } from './toast-bar';
import { useAnnouncement } from './use-announcement';

type ShowToast = (message: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Confirms something done, and outlives the screen that did it. A failure belongs in a `Notice`, which stays. */
export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ serial: number; message: string; action?: ToastAction } | null>(null);
  const show = useCallback<ShowToast>((message, action) => {
    setToast((last) => ({ serial: (last?.serial ?? 0) + 1, message, action }));
  }, []);
  useAnnouncement(toast?.message);
  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.container, toast?.action ? styles.tappable : styles.inert]}>
        {toast && (
          <ToastBar key={toast.serial} message={toast.message} action={toast.action} onDismiss={() => setToast(null)} />
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Above the tabs and the floating button, so that it never covers the next thing to tap.
  container: { position: 'absolute', bottom: 140, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.form },
  tappable: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
