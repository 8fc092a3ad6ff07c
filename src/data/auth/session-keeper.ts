import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { success, type Result } from '../../core/result';
import type { Tokens } from '../api/replies';
import { openAccount, type OpenAccount } from '../open-account';
import type { DataServices } from '../services/data-services';
import type { SessionState } from '../session';
import { createConnection, type Connection } from './connection';
import {
  currentSignIn,
  endSignIn,
  hasOrphanedSignIn,
  startSignIn,
  type SignIn,
  type SignInStore,
} from './sign-in-store';

export interface ActiveSession extends OpenAccount {
  signIn: SignIn;
  connection: Connection;
}

export interface SessionKeeper {
  active(): ActiveSession | null;
  /** Brings the open account and the state into line with the stored sign-in. */
  follow(): Promise<Result>;
  begin(tokens: Tokens): Promise<Result>;
  /** Takes that session and its account's data off the device. */
  clear(session: ActiveSession, reason: null | 'account_deleted'): Promise<Result>;
  close(): Promise<void>;
}

/** Keeps open the account of the stored sign-in, whichever tab stored it. */
export function createSessionKeeper(
  services: DataServices,
  store: SignInStore,
  state: StoreApi<SessionState>,
): SessionKeeper {
  const runExclusive = pLimit(1);
  let active: ActiveSession | null = null;
  let closed = false;

  function show(next: SessionState): Result {
    if (!shallow(state.getState(), next)) state.setState(next, true);
    return success();
  }

  async function closeActive(): Promise<void> {
    await active?.close();
    active = null;
  }

  // The data goes first: after a crash in between, the device is still signed in and can finish the job.
  async function wipe(session: ActiveSession, reason: null | 'account_deleted'): Promise<Result> {
    if (session !== active) return success();
    await closeActive();
    const destroyed = await session.destroy();
    const ended = destroyed.ok ? await endSignIn(store, session.signIn.id) : destroyed;
    if (ended.ok && currentSignIn(store)) return followStored();
    show(ended.ok ? { phase: 'signed_out', reason } : { phase: 'unavailable', message: ended.message });
    return ended;
  }

  async function followStored(): Promise<Result> {
    const signIn = currentSignIn(store);
    if (closed || active?.signIn.id !== signIn?.id) await closeActive();
    if (closed) return success();
    if (!signIn)
      return state.getState().phase === 'signed_out' ? success() : show({ phase: 'signed_out', reason: null });

    if (!active) {
      const connection = createConnection(services, store, signIn);
      const opened = await openAccount(services, connection);
      if (!opened.ok) {
        show({ phase: 'unavailable', message: opened.message });
        return opened;
      }
      active = { ...opened.value, signIn, connection };
    }
    active.signIn = signIn;
    const { email, refusal } = signIn;
    const { account } = active;
    if (refusal === 'account_deleted') return wipe(active, refusal);
    if (refusal) return show({ phase: 'refused', reason: refusal, email, account });
    return show({ phase: 'signed_in', email, account, hasOrphanedAccount: hasOrphanedSignIn(store) });
  }

  const follow = (): Promise<Result> => runExclusive(followStored);
  store.subscribe(() => void follow());

  return {
    active: () => active,
    follow,
    async begin(tokens) {
      const stored = await startSignIn(store, { ...tokens, id: services.newId(), refusal: null });
      return stored.ok ? follow() : stored;
    },
    clear: (session, reason) => runExclusive(() => wipe(session, reason)),
    async close() {
      closed = true;
      await follow();
      await store.close();
    },
  };
}
