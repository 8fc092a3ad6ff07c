import * as z from 'zod';

import type { Result } from '../../core/result';
import { tokensSchema } from '../api/replies';
import type { DataServices } from '../services/data-services';
import { JournalStore } from '../store/journal-store';
import { attemptStorage } from '../store/storage-failure';

export const refusalSchema = z.enum(['session_ended', 'unknown_user', 'account_deleted']);

const signInSchema = tokensSchema.extend({
  /** New at each sign-in, so that a late reply or another tab can tell whose session this is. */
  id: z.string(),
  refusal: refusalSchema.nullable(),
});

export type SignIn = z.infer<typeof signInSchema>;
export type SignInStore = JournalStore<{ signIn: SignIn }>;

/**
 * Any other key is the user id of an orphaned sign-in: one that was refused with `unknown_user` and then replaced. Its
 * user cannot sign in again, and this device may hold the only copy of their records.
 */
const CURRENT_KEY = 'current';

export async function openSignInStore(services: DataServices): Promise<Result<SignInStore>> {
  const journal = await attemptStorage(() => services.openSessionJournal());
  return journal.ok ? JournalStore.open<{ signIn: SignIn }>(journal.value, { signIn: signInSchema }) : journal;
}

export function currentSignIn(store: SignInStore): SignIn | undefined {
  return store.contents.signIn.get(CURRENT_KEY);
}

export function hasOrphanedSignIn(store: SignInStore): boolean {
  return [...store.contents.signIn.keys()].some((key) => key !== CURRENT_KEY);
}

export async function startSignIn(store: SignInStore, started: SignIn): Promise<Result> {
  const stored = await store.update(({ signIn }) => {
    const replaced = signIn.get(CURRENT_KEY);
    if (replaced?.refusal === 'unknown_user') signIn.set(replaced.userId, replaced);
    // A newer backup can bring an orphaned user back.
    signIn.delete(started.userId);
    signIn.set(CURRENT_KEY, started);
  });
  return stored.ok ? store.compact() : stored;
}

/** Changes nothing unless what is stored still matches `expected`. */
export function amendSignIn(
  store: SignInStore,
  expected: { id: string; refreshToken?: string },
  changes: Partial<SignIn>,
): Promise<Result> {
  return store.update(({ signIn }) => {
    const stored = signIn.get(CURRENT_KEY);
    if (stored?.id !== expected.id || (expected.refreshToken ?? stored.refreshToken) !== stored.refreshToken) return;
    signIn.set(CURRENT_KEY, { ...stored, ...changes });
  });
}

/** An orphaned sign-in becomes current again, so that its records can be exported or removed. */
export async function endSignIn(store: SignInStore, id: string): Promise<Result> {
  const ended = await store.update(({ signIn }) => {
    if (signIn.get(CURRENT_KEY)?.id !== id) return;
    const orphaned = signIn.where((stored) => stored.id !== id)[0]?.[1];
    if (orphaned) {
      signIn.delete(orphaned.userId);
      signIn.set(CURRENT_KEY, orphaned);
    } else {
      signIn.delete(CURRENT_KEY);
    }
  });
  return ended.ok ? store.compact() : ended;
}
