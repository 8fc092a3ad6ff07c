import { createHash, randomUUID } from 'node:crypto';

import type { DataServices } from '../../src/data/services/data-services';
import { MemoryDisk } from './memory-disk';

export interface OutgoingRequest {
  method: string;
  path: string;
  init: RequestInit;
  /** Sends it to the server, with any changes. */
  forward(changes?: RequestInit): Promise<Response>;
}

/** Stands for the network. It may answer, forward, throw, or never settle. */
export type Network = (request: OutgoingRequest) => Promise<Response> | Response;

const workingNetwork: Network = (request) => request.forward();

/** A device held in memory. With no server it starts offline. */
export function createMemoryServices(serverUrl = '', disk = new MemoryDisk()) {
  const wakeListeners = new Set<() => void>();
  const timers = new Set<{ dueMs: number; delayMs: number; fire(): void }>();
  let network = workingNetwork;
  let online = serverUrl !== '';
  let inView = true;
  let clockErrorMs = 0;
  let skippedMs = 0;
  let timersRun = true;

  const wake = () => wakeListeners.forEach((listener) => listener());

  const services: DataServices = {
    serverUrl,
    now: () => new Date(Date.now() + clockErrorMs),
    newId: () => randomUUID(),
    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
    async fetch(url, init) {
      if (!online) throw new TypeError('Network request failed');
      const forward = (changes?: RequestInit) => globalThis.fetch(url, { ...init, ...changes });
      return network({ method: init.method ?? 'GET', path: url.slice(serverUrl.length), init, forward });
    },
    setTimer(delayMs, callback) {
      const timer = { dueMs: skippedMs + delayMs, delayMs, fire: () => (cancel(), callback()) };
      const timeout = setTimeout(() => timersRun && timer.fire(), delayMs);
      const cancel = () => (clearTimeout(timeout), timers.delete(timer));
      // A session that a test leaves open must not keep the process alive.
      timeout.unref?.();
      timers.add(timer);
      return cancel;
    },
    isInView: () => inView,
    onWake(listener) {
      wakeListeners.add(listener);
      return () => wakeListeners.delete(listener);
    },
    openSessionJournal: async () => disk.journal('session'),
    openAccountStorage: async (userId) => disk.accountStorage(userId),
  };

  return {
    ...services,
    disk,
    setOnline(isOnline: boolean) {
      online = isOnline;
      wake();
    },
    setInView(isInView: boolean) {
      inView = isInView;
      if (inView) wake();
    },
    /** Goes online through that network, without waking the app. */
    setNetwork(next: Network = workingNetwork) {
      network = next;
      online = true;
    },
    /** The clock runs on from there. */
    setClock(instant: Date | string | number) {
      clockErrorMs = new Date(instant).getTime() - Date.now();
    },
    setStorageFull(full: boolean) {
      disk.full = full;
    },
    /** From now on, timers fire only through `skipAhead`. */
    holdTimers() {
      timersRun = false;
    },
    /** Fires the timers that would be due after that long. */
    skipAhead(ms: number) {
      skippedMs += ms;
      for (const timer of [...timers]) if (timers.has(timer) && timer.dueMs <= skippedMs) timer.fire();
    },
    timerDelaysMs: () => [...timers].map(({ delayMs }) => delayMs),
  };
}

export type MemoryServices = ReturnType<typeof createMemoryServices>;
