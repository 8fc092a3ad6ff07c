import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from './text';
import { MAX_WIDTH, RADIUS, TYPE, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

interface ToastAction {
  label: string;
  onPress(): void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Confirms something done, and outlives the screen that did it. A failure belongs in a `Notice`, which stays. */
export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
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
          <Snackbar
            key={toast.serial}
            visible
            duration={toast.action ? 10_000 : 4000}
            onDismiss={() => setToast(null)}
            action={toast.action && { ...toast.action, labelStyle: styles.action }}
            pointerEvents={toast.action ? 'auto' : 'none'}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
          >
            <Text color={colors.background}>{toast.message}</Text>
          </Snackbar>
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
  wrapper: { position: 'relative' },
  toast: { borderRadius: RADIUS.control },
  action: { ...TYPE.body, fontWeight: '600' },
});
