import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Waiting } from '../../ui/progress';
import { useAccount, useSyncStatus } from './app-context';

/** What a new device shows until the server has said which properties there are. */
export function FirstSync(): ReactNode {
  const account = useAccount();
  const { phase, problem } = useSyncStatus((status) => status);
  if (phase !== 'offline' && phase !== 'failing') return <Waiting label="Getting your records" />;
  return (
    <EmptyState
      drawing="home"
      title="Your records are not here yet"
      message={problem ?? 'Connect to the internet to bring them to this device.'}
    >
      <Button kind="filled" label="Try again" onPress={() => void account.sync()} />
    </EmptyState>
  );
}
