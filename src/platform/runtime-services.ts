import type { DataServices } from '../data/services/data-services';

/** What phones and browsers provide alike. */
export const runtimeServices: Pick<DataServices, 'now' | 'fetch' | 'setTimer'> = {
  now: () => new Date(),
  fetch: (url, request) => fetch(url, request),
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
