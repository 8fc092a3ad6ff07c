import type { ReactNode } from 'react';

import { Notice } from '../../ui/notice';
import { useSyncStatus } from './app-context';

export function StorageDamageNotice(): ReactNode {
  if (!useSyncStatus((status) => status.storageWasDamaged)) return null;
  return (
    <Notice
      tone="caution"
      title="This device’s storage was damaged"
      message="Everything that had synced comes back from the server. Check whatever you entered most recently."
    />
  );
}
