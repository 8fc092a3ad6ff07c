import { Redirect, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '../shared/app-context';
import { ScreenStack } from './screen-stack';

/** Only a path of this app, so that a crafted link cannot lead elsewhere after signing in. */
const OWN_PATH = /^(\/[\w-]+)+$/;

export function GuestLayout(): ReactNode {
  const { next = '' } = useGlobalSearchParams<{ next?: string }>();
  if (useSessionState().phase === 'signed_in') return <Redirect href={OWN_PATH.test(next) ? next : '/'} />;
  return <ScreenStack />;
}
