import '@expo/metro-runtime';
import './configure-zod';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createSession } from './data/create-session';
import type { DeviceServices } from './data/services/device-services';
import { AppContext } from './screens/shared/app-context';

export function start(services: DeviceServices): void {
  void SplashScreen.preventAutoHideAsync();
  const app = { services, session: createSession(services) };
  const routes = require.context('./app');
  registerRootComponent(function App(): ReactNode {
    return (
      <AppContext value={app}>
        <Head.Provider>
          <ExpoRoot context={routes} />
        </Head.Provider>
      </AppContext>
    );
  });
}
