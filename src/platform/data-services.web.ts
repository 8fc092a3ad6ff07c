import type { DataServices } from '../data/services/data-services';
import { runtimeServices } from './runtime-services';
import { openAccountStorage, openSessionJournal } from './storage/idb-storage.web';

function isInView(): boolean {
  return document.visibilityState === 'visible';
}

function onWake(listener: () => void): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  window.addEventListener('online', listener, options);
  window.addEventListener('offline', listener, options);
  document.addEventListener('visibilitychange', () => isInView() && listener(), options);
  return () => listening.abort();
}

export function createDataServices(serverUrl: string): DataServices {
  return {
    ...runtimeServices,
    serverUrl,
    newId: () => crypto.randomUUID(),
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes as BufferSource),
    isInView,
    onWake,
    openSessionJournal,
    openAccountStorage,
  };
}
