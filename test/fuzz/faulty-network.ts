import { setImmediate } from 'node:timers/promises';

import type { Network, OutgoingRequest } from '../support/memory-services';
import type { Counts } from './counts';
import type { Random } from './random';

const OUTCOME_WEIGHTS = {
  delivered: 70,
  droppedRequests: 6,
  droppedReplies: 8,
  lateRequests: 6,
  lateReplies: 8,
  expiredTokens: 2,
};
const IDLE_TICK_COUNT = 3;
const MAX_TICK_COUNT = 2_000;

/** The network between one account's devices and the real server. It drops and delays messages at random. */
export function createFaultyNetwork(counts: Counts) {
  const inFlightRequests = new Set<Promise<Response>>();
  const delayedMessages: (() => void)[] = [];
  let isFaulty = true;

  const waitForRelease = () => new Promise<void>((release) => (isFaulty ? delayedMessages.push(release) : release()));

  function forwardRequest(request: OutgoingRequest, overrides: RequestInit) {
    // Without the abort signal, a late request still arrives after its sender has timed out or been killed.
    const reply = request.forward({ ...overrides, signal: null }).then(async (response) => {
      const body = await response.arrayBuffer();
      return new Response(body.byteLength > 0 ? body : null, { status: response.status });
    });
    inFlightRequests.add(reply);
    return reply.finally(() => inFlightRequests.delete(reply));
  }

  function createLink(random: Random): Network {
    return async (request) => {
      counts.requests += 1;
      const canFail = isFaulty && request.path !== '/auth/sign-in';
      const outcome = canFail ? random.pickWeightedKey(OUTCOME_WEIGHTS) : 'delivered';
      if (outcome !== 'delivered') counts[outcome] += 1;
      if (outcome === 'droppedRequests') throw new TypeError('Request dropped');
      if (outcome === 'lateRequests') await waitForRelease();
      const expiredToken = { headers: { ...request.init.headers, Authorization: 'Bearer expired' } };
      const reply = await forwardRequest(request, outcome === 'expiredTokens' ? expiredToken : {});
      if (outcome === 'droppedReplies') throw new TypeError('Reply dropped');
      if (outcome === 'lateReplies') await waitForRelease();
      return reply;
    };
  }

  return {
    createLink,
    releaseRandomMessage(random: Random) {
      const [release] = delayedMessages.splice(random.nextInt(delayedMessages.length || 1), 1);
      release?.();
    },
    disableFaults() {
      isFaulty = false;
      delayedMessages.splice(0).forEach((release) => release());
    },
    /** Resolves when every device is idle or blocked on a timer or a delayed message. */
    async waitUntilIdle() {
      let idleTickCount = 0;
      for (let tickCount = 0; idleTickCount < IDLE_TICK_COUNT; tickCount += 1) {
        if (tickCount > MAX_TICK_COUNT) throw new Error(`Requests are still in flight after ${MAX_TICK_COUNT} ticks.`);
        idleTickCount = inFlightRequests.size === 0 ? idleTickCount + 1 : 0;
        await Promise.allSettled(inFlightRequests);
        await setImmediate();
      }
    },
  };
}

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;
