import { createStore, type StoreApi } from 'zustand/vanilla';

import { success, type Result } from '../core/result';
import { deleteAccount, post, postForMail, postForTokens } from './api/calls';
import { createHttp, type Call } from './api/http';
import { SIGNED_OUT } from './auth/connection';
import { createSessionKeeper, type ActiveSession, type SessionKeeper } from './auth/session-keeper';
import { openSignInStore } from './auth/sign-in-store';
import { findWorkAtRisk } from './auth/work-at-risk';
import type { DataServices } from './services/data-services';
import type { Session, SessionState } from './session';

async function openKeeper(services: DataServices, state: StoreApi<SessionState>): Promise<Result<SessionKeeper>> {
  const store = await openSignInStore(services);
  if (!store.ok) {
    state.setState({ phase: 'unavailable', message: store.message }, true);
    return store;
  }
  const keeper = createSessionKeeper(services, store.value, state);
  await keeper.follow();
  return success(keeper);
}

/** The data layer's entry. It returns at once, in the phase `opening`. */
export function createSession(services: DataServices): Session {
  const state = createStore<SessionState>(() => ({ phase: 'opening' }));
  const http = createHttp(services);
  const opening = openKeeper(services, state);

  async function signInWith(path: string, credentials: object): Promise<Result> {
    const keeper = await opening;
    if (!keeper.ok) return keeper;
    const tokens = await http.send(postForTokens(path, credentials));
    return tokens.ok ? keeper.value.begin(tokens.value) : tokens;
  }

  async function whileSignedIn<Value>(
    work: (session: ActiveSession, keeper: SessionKeeper) => Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    const keeper = await opening;
    if (!keeper.ok) return keeper;
    const session = keeper.value.active();
    return session ? work(session, keeper.value) : SIGNED_OUT;
  }

  const sendSignedIn = (call: Call<void>): Promise<Result> => whileSignedIn(({ connection }) => connection.send(call));

  return {
    state,
    signUp: (email, password) => http.send(postForMail('/auth/sign-up', { email, password })),
    confirmSignUp: (proof, password) => signInWith('/auth/sign-up/confirm', { ...proof, password }),
    signIn: (email, password) => signInWith('/auth/sign-in', { email, password }),
    requestMagicLink: (email) => http.send(postForMail('/auth/magic-link', { email })),
    confirmMagicLink: (proof) => signInWith('/auth/magic-link/confirm', proof),
    requestPasswordReset: (email) => http.send(postForMail('/auth/password-reset', { email })),
    confirmPasswordReset: (proof, password) => signInWith('/auth/password-reset/confirm', { ...proof, password }),
    changePassword: (currentPassword, newPassword) =>
      sendSignedIn(post('/account/password', { currentPassword, newPassword })),
    requestEmailChange: (password, newEmail) => sendSignedIn(postForMail('/account/email', { password, newEmail })),
    signOutOtherDevices: () => sendSignedIn(post('/account/sign-out-others', {})),

    confirmEmailChange: (proof) =>
      whileSignedIn(async ({ connection, account }) => {
        const confirmed = await connection.send(post('/account/email/confirm', proof));
        // Sync fetches the new address.
        if (confirmed.ok) await account.sync();
        return confirmed;
      }),

    signOut: (options) =>
      whileSignedIn(async (session, keeper) => {
        const unsent = options?.discardUnsent ? null : await findWorkAtRisk(services, session);
        if (unsent) return success(unsent);
        const cleared = await keeper.clear(session, null);
        if (!cleared.ok) return cleared;
        // Offline, the server cannot be told. No copy of the token is left, and the session expires unused.
        await http.send(post('/auth/sign-out', { refreshToken: session.signIn.refreshToken }));
        return success(null);
      }),

    deleteAccount: () =>
      whileSignedIn(async (session, keeper) => {
        const deleted = await session.connection.send(deleteAccount());
        return deleted.ok || deleted.code === 'account_deleted' ? keeper.clear(session, 'account_deleted') : deleted;
      }),

    async close() {
      http.close();
      const keeper = await opening;
      if (keeper.ok) await keeper.value.close();
    },
  };
}
