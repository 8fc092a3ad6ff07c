import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from './text';
import { RADIUS, TYPE, useColors } from './theme';

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface ToastBarProps {
  message: string;
  action?: ToastAction;
  onDismiss(): void;
}

/** Separate from `ToastProvider`, so that Paper's Snackbar is not loaded at launch. */
export function ToastBar({ message, action, onDismiss }: ToastBarProps): ReactNode {
  const colors = useColors();
  return (
    <Snackbar
      visible
      duration={action ? 10_000 : 4000}
      onDismiss={onDismiss}
      action={action && { ...action, labelStyle: styles.action }}
      pointerEvents={action ? 'auto' : 'none'}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
      contentStyle={styles.content}
    >
      <Text color={colors.background}>{message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative' },
  toast: { borderRadius: RADIUS.control, flexWrap: 'wrap', justifyContent: 'flex-end' },
  // With large text, the action wraps below the message instead of narrowing it.
  content: { minWidth: '50%' },
  action: { ...TYPE.body, fontWeight: '600' },
});
