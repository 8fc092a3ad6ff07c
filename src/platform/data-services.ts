import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { DataServices } from '../data/services/data-services';
import { runtimeServices } from './runtime-services';
import { openAccountStorage, openSessionJournal } from './storage/phone-storage';

function onWake(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(() => listener()),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createDataServices(serverUrl: string): DataServices {
  return {
    ...runtimeServices,
    serverUrl,
    newId: randomUUID,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource),
    isInView: () => AppState.currentState !== 'background',
    onWake,
    openSessionJournal,
    openAccountStorage,
  };
}
