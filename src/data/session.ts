import type { Result } from '../core/result';
import type { Account, UnsentWork, Watchable } from './account';

/** What a mail gives: the token in its link, or the code to type. */
export type MailProof = { token: string } | { email: string; code: string };

export type SessionState =
  | { phase: 'opening' }
  /** The device's storage could not be opened. */
  | { phase: 'unavailable'; message: string }
  /** `hasOrphanedAccount`: signing out leads to the `unknown_user` state of an account that was here before. */
  | { phase: 'signed_in'; email: string; account: Account; hasOrphanedAccount: boolean }
  | { phase: 'signed_out'; reason: null | 'account_deleted' }
  /** The server refused the session. The device keeps the records, and `account` still reads them for export. */
  | { phase: 'refused'; reason: 'session_ended' | 'unknown_user'; email: string; account: Account };

/** A failure's code is the server's, or `offline`. A call that signs the user in has changed `state` when it resolves. */
export interface Session {
  state: Watchable<SessionState>;
  signUp(email: string, password: string): Promise<Result>;
  confirmSignUp(proof: MailProof, password: string): Promise<Result>;
  signIn(email: string, password: string): Promise<Result>;
  requestMagicLink(email: string): Promise<Result>;
  confirmMagicLink(proof: MailProof): Promise<Result>;
  requestPasswordReset(email: string): Promise<Result>;
  confirmPasswordReset(proof: MailProof, password: string): Promise<Result>;
  changePassword(currentPassword: string, newPassword: string): Promise<Result>;
  requestEmailChange(password: string, newEmail: string): Promise<Result>;
  confirmEmailChange(proof: MailProof): Promise<Result>;
  signOutOtherDevices(): Promise<Result>;
  /** Syncs, then clears the device. If work is still unsent it stays signed in and says how much. */
  signOut(options?: { discardUnsent: boolean }): Promise<Result<UnsentWork | null>>;
  deleteAccount(): Promise<Result>;
  /** Stops timers and requests, as closing the app would. */
  close(): Promise<void>;
}
