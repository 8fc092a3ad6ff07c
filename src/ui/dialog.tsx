import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { Button, ButtonRow } from './button';
import { FailureNotice } from './notice';
import { Heading, Text } from './text';
import { MAX_WIDTH, RADIUS, SPACE } from './theme';
import { useFontScale } from './use-font-scale';

/** From this font scale, a dialog reduces its margins so that long words fit on a phone. */
const COMPACT_FONT_SCALE = 1.5;

interface DialogProps {
  title: string;
  onDismiss(): void;
  /** Buttons, the main one last. */
  actions: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** While true, the backdrop, Escape and Android's Back do not dismiss the dialog. Only its buttons do. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

/**
 * Visible while mounted. The Modal around Paper's dialog traps focus and handles Escape. iOS presents or dismisses one
 * modal at a time, so do not swap two dialogs, or unmount nested ones, in a single render.
 */
export function Dialog({ title, onDismiss, actions, scrollRef, hasUnsavedInput, children }: DialogProps): ReactNode {
  const isCompact = useFontScale() >= COMPACT_FONT_SCALE;
  function requestDismiss(): void {
    if (!hasUnsavedInput) onDismiss();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={requestDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperDialog visible onDismiss={requestDismiss} style={[styles.dialog, isCompact && styles.compactDialog]}>
            <ScrollView
              ref={scrollRef}
              style={styles.scroll}
              contentContainerStyle={[styles.content, isCompact && styles.compactPadding]}
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
            >
              <Heading>{title}</Heading>
              {children}
            </ScrollView>
            <View style={[styles.actions, isCompact && styles.compactPadding]}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  failure?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
    busy,
    failure = null,
    onConfirm,
    onCancel,
  } = props;
  const actions = (
    <>
      <Button label={cancelLabel} onPress={onCancel} />
      <Button kind="filled" label={confirmLabel} destructive={destructive} busy={busy} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={title} onDismiss={onCancel} actions={actions}>
      <Text>{message}</Text>
      <FailureNotice message={failure} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: MAX_WIDTH.form,
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.card,
  },
  compactDialog: { width: '97%' },
  compactPadding: { paddingHorizontal: 12 },
  scroll: { marginTop: 0, flexGrow: 0 },
  content: { padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.md },
  actions: { padding: SPACE.lg, paddingTop: SPACE.md },
});
