import { amendSignIn, currentSignIn, openSignInStore } from '../../src/data/auth/sign-in-store';
import type { Network, OutgoingRequest } from '../support/memory-services';
import { valueOf, type Device } from '../support/running-device';

export const PUT_ROWS = /^PUT \/properties/;
export const GET_ROWS = /^GET \/properties/;
export const UPLOAD = /^PUT \/documents/;
export const DOWNLOAD = /^GET \/documents/;
export const REFRESH = /^POST \/auth\/refresh/;

/** Routes requests that match `route` through `network` and all others to the server. Returns the live list of matches. */
export function interceptRequests(device: Device, route: RegExp, network: Network = ({ forward }) => forward()) {
  const matches: OutgoingRequest[] = [];
  device.services.setNetwork((request) => {
    if (!route.test(`${request.method} ${request.path}`)) return request.forward();
    matches.push(request);
    return network(request);
  });
  return matches;
}

export function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Forwards the next request that matches `route`, and withholds its reply until `release` is called. */
export function delayReply(device: Device, route: RegExp) {
  const serverResponded = createDeferred();
  const released = createDeferred();
  interceptRequests(device, route, async ({ forward }) => {
    device.services.setNetwork();
    const reply = await forward({ signal: null });
    serverResponded.resolve();
    await released.promise;
    return reply;
  });
  return { serverResponded: serverResponded.promise, release: released.resolve };
}

export const dropRequest: Network = () => Promise.reject(new TypeError('Network request failed'));

export const dropReply: Network = async ({ forward }) => {
  await (await forward()).arrayBuffer();
  throw new TypeError('Connection reset');
};

export const serveCaptivePortal: Network = () => new Response('<html>Welcome! Please accept our terms.</html>');

/** Replaces the device's stored access token with one that the server rejects with 401. */
export async function expireAccessToken(device: Device) {
  const store = valueOf(await openSignInStore(device.services));
  valueOf(await amendSignIn(store, currentSignIn(store)!, { accessToken: 'expired' }));
  await store.close();
}

/** Sets `amountCents` to -1 in transit on each row with `title`, so that the real server refuses it. */
export function invalidateRow(title: string): Network {
  return ({ init, forward }) => {
    const batch = JSON.parse(init.body as string);
    for (const { row } of batch.changes) if (row.title === title) row.amountCents = -1;
    return forward({ body: JSON.stringify(batch) });
  };
}

export function rewriteReply(mutateBody: (body: any) => void): Network {
  return async ({ forward }) => {
    const body = await (await forward()).json();
    mutateBody(body);
    return Response.json(body);
  };
}
