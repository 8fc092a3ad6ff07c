import { failure, success, type Result } from '../../core/result';
import { postForTokens } from '../api/calls';
import { createHttp, type Call, type Reply, type Send } from '../api/http';
import type { DataServices } from '../services/data-services';
import { amendSignIn, currentSignIn, refusalSchema, type SignIn, type SignInStore } from './sign-in-store';

export const SIGNED_OUT = { ...failure('signed_out', 'Sign in again to continue.'), status: 401 };

/** Requests on behalf of one sign-in. They never carry the token of a later one. */
export interface Connection {
  userId: string;
  send: Send;
  noteEmail(email: string): Promise<Result>;
  /** True once the server has refused a refresh. */
  isRefused(): boolean;
  /** Updates a stored refusal, since the account can be deleted or lost after its session has ended. */
  recheckRefusal(): Promise<void>;
  close(): void;
}

export function createConnection(services: DataServices, store: SignInStore, { id, userId }: SignIn): Connection {
  const http = createHttp(services);
  let refreshing: Promise<Result<string>> | null = null;

  function getActiveSignIn(): SignIn | null {
    const stored = currentSignIn(store);
    return stored?.id === id && stored.refusal === null ? stored : null;
  }

  async function refresh(rejectedToken: string): Promise<Result<string>> {
    // Another tab may have rotated the tokens, and presenting an old one ends the session.
    const caughtUp = await store.catchUp();
    if (!caughtUp.ok) return caughtUp;
    const signIn = getActiveSignIn();
    if (!signIn) return SIGNED_OUT;
    return signIn.accessToken === rejectedToken ? requestTokens(signIn) : success(signIn.accessToken);
  }

  /** Stores the new tokens, or the server's refusal. */
  async function requestTokens(signIn: SignIn): Promise<Result<string>> {
    const reply = await http.send(postForTokens('/auth/refresh', { refreshToken: signIn.refreshToken }));
    // If these writes fail, the stored token stays the previous one, which gets the same answer next time.
    if (reply.ok) {
      await amendSignIn(store, signIn, reply.value);
      return success(reply.value.accessToken);
    }
    const refusal = refusalSchema.safeParse(reply.code).data;
    if (reply.status === 401 && refusal) await amendSignIn(store, { id }, { refusal });
    return reply;
  }

  async function send<Value>(call: Call<Value>): Promise<Reply<Value>> {
    const signIn = getActiveSignIn();
    if (!signIn) return SIGNED_OUT;
    const reply = await http.send(call, signIn.accessToken);
    if (reply.ok || reply.status !== 401) return reply;

    refreshing ??= refresh(signIn.accessToken).finally(() => (refreshing = null));
    const token = await refreshing;
    return token.ok ? http.send(call, token.value) : token;
  }

  async function noteEmail(email: string): Promise<Result> {
    return getActiveSignIn()?.email === email ? success() : amendSignIn(store, { id }, { email });
  }

  const isRefused = (): boolean => Boolean(currentSignIn(store)?.refusal);

  async function recheckRefusal(): Promise<void> {
    const stored = currentSignIn(store);
    if (stored?.id === id && stored.refusal !== null) await requestTokens(stored);
  }

  return { userId, send, noteEmail, isRefused, recheckRefusal, close: http.close };
}
