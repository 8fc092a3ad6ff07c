import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useSessionState } from '../shared/app-context';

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

/** The next sign-in replaces the stored session, after which the app cannot open these records. */
export function UnknownUserNotice(): ReactNode {
  const router = useRouter();
  const state = useSessionState();
  if (state.phase !== 'refused' || state.reason !== 'unknown_user') return null;
  return (
    <Notice
      tone="caution"
      title={`The server no longer knows ${state.email}`}
      message="Your records are still on this device. Download them before anyone signs in here, then restore them into a new account."
    >
      <Button label="Download everything" onPress={() => router.push('/archive')} />
    </Notice>
  );
}
