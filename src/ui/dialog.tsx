import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { Button } from './button';
import { Row } from './layout';
import { FailureNotice } from './notice';
import { Heading, Text } from './text';
import { MAX_WIDTH, RADIUS, SPACE } from './theme';

interface DialogProps {
  title: string;
  onDismiss(): void;
  /** Buttons, the main one last. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Shown for as long as it is rendered. The Modal around Paper's dialog holds the focus and answers Escape. */
export function Dialog({ title, onDismiss, actions, children }: DialogProps): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
            <ScrollView
              style={styles.scroll}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
            >
              <Heading>{title}</Heading>
              {children}
            </ScrollView>
            <Row wrap justify="flex-end" style={styles.actions}>
              {actions}
            </Row>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps {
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
  scroll: { marginTop: 0, flexGrow: 0 },
  content: { padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.md },
  actions: { padding: SPACE.md },
});
