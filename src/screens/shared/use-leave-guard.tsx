import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../ui/dialog';
import { useGoBack } from './use-go-back';

export interface LeaveGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactNode;
  /** After a save or a delete: drops the draft and leaves with no question, back or by `navigate`. */
  leave(navigate?: () => void): void;
}

/** Asks before Back, Cancel or a swipe leaves a changed form. */
export function useLeaveGuard(draft: { changed: boolean; clear(): void }, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const leaving = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(draft.changed, ({ data }) => {
    if (leaving.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  function leave(navigate: () => void = goBack): void {
    if (leaving.current) return;
    leaving.current = true;
    draft.clear();
    navigate();
  }

  const dialog = held && (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you typed here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      onCancel={() => setHeld(null)}
      onConfirm={() => {
        setHeld(null);
        onDiscard?.();
        leave(() => navigation.dispatch(held));
      }}
    />
  );
  return { dialog, leave };
}
