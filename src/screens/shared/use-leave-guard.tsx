import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../ui/dialog';
import { useGoBack } from './use-go-back';
import { usePreventHistoryTraversal } from './use-prevent-history-traversal';

export interface LeaveGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactNode;
  /** After a save or a delete: drops the draft and leaves with no question, back or by `navigate`. */
  leave(navigate?: () => void): void;
}

/** Asks before Back, Cancel or a swipe leaves a changed form. */
export function useLeaveGuard(draft: { changed: boolean; clear(): Promise<void> }, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isLeaving = useRef(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ resume(): void } | null>(null);

  function handlePrevented(resume: () => void): void {
    if (isLeaving.current) resume();
    else setBlockedNavigation({ resume });
  }
  usePreventRemove(draft.changed, ({ data }) => handlePrevented(() => navigation.dispatch(data.action)));
  usePreventHistoryTraversal(draft.changed, handlePrevented);

  function leaveScreen(navigate: () => void = goBack): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    // If the tab closed before the removal was stored, the form would reappear as a draft.
    void draft.clear().then(() => navigate());
  }

  const dialog = blockedNavigation && (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you typed here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      onCancel={() => setBlockedNavigation(null)}
      onConfirm={() => {
        setBlockedNavigation(null);
        onDiscard?.();
        leaveScreen(blockedNavigation.resume);
      }}
    />
  );
  return { dialog, leave: leaveScreen };
}
