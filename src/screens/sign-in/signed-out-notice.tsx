import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useSession, useSessionState } from '../shared/app-context';
import { ConfirmActionDialog } from '../shared/confirm-action-dialog';

/** Why the user is back at Sign-in, when they did not ask to be. */
export function SignedOutNotice(): ReactNode {
  const state = useSessionState();
  if (state.phase === 'signed_out' && state.reason === 'account_deleted') {
    return <Notice message="Your account was deleted, with all its records and files." />;
  }
  if (state.phase === 'refused' && state.reason === 'session_ended') {
    return <Notice message={`You were signed out. Sign in again as ${state.email}, and any unsent work will sync.`} />;
  }
  return <UnknownUserNotice />;
}

export function UnknownUserNotice(): ReactNode {
  const router = useRouter();
  const session = useSession();
  const state = useSessionState();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (state.phase !== 'refused' || state.reason !== 'unknown_user') return null;
  const closeDialog = (): void => setIsConfirmingRemoval(false);
  return (
    <Notice
      tone="caution"
      title="Records of an earlier account"
      message={`They belong to ${state.email}, and the server no longer has them. Download them, restore them into a new account, then remove this copy.`}
    >
      <Button label="Download everything" onPress={() => router.push('/archive')} />
      <Button destructive label="Remove from this device" onPress={() => setIsConfirmingRemoval(true)} />
      {isConfirmingRemoval && (
        <ConfirmActionDialog
          title="Remove these records?"
          message={`They are from the earlier account of ${state.email}. Unless you have downloaded them, they may be gone for good.`}
          confirmLabel="Remove records"
          destructive
          action={() => session.signOut({ discardUnsent: true })}
          onSuccess={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </Notice>
  );
}
