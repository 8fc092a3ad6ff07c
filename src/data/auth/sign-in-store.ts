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

const KEY = 'current';

export async function openSignInStore(services: DataServices): Promise<Result<SignInStore>> {
  const journal = await attemptStorage(() => services.openSessionJournal());
  return journal.ok ? JournalStore.open<{ signIn: SignIn }>(journal.value, { signIn: signInSchema }) : journal;
}

export function currentSignIn(store: SignInStore): SignIn | undefined {
  return store.contents.signIn.get(KEY);
}

export async function startSignIn(store: SignInStore, started: SignIn): Promise<Result> {
  const stored = await store.update(({ signIn }) => signIn.set(KEY, started));
  return stored.ok ? store.compact() : stored;
}

/** Changes nothing unless what is stored still matches `expected`. */
export function amendSignIn(
  store: SignInStore,
  expected: { id: string; refreshToken?: string },
  changes: Partial<SignIn>,
): Promise<Result> {
  return store.update(({ signIn }) => {
    const stored = signIn.get(KEY);
    if (stored?.id !== expected.id || (expected.refreshToken ?? stored.refreshToken) !== stored.refreshToken) return;
    signIn.set(KEY, { ...stored, ...changes });
  });
}

export async function endSignIn(store: SignInStore, id: string): Promise<Result> {
  const ended = await store.update(({ signIn }) => {
    if (signIn.get(KEY)?.id === id) signIn.delete(KEY);
  });
  return ended.ok ? store.compact() : ended;
}
