import type { ReactNode } from 'react';

import { Notice } from '../../ui/notice';
import { useSyncStatus } from '../shared/app-context';

export function UnsyncedNotice(): ReactNode {
  if (!useSyncStatus(({ phase }) => phase === 'offline' || phase === 'failing')) return null;
  return (
    <Notice message="This device cannot sync right now, so the export may lack recent changes from your other devices." />
  );
}
