import type { Refresh } from '../../ui/page';
import { useAccount } from './app-context';
import { useAction } from './use-action';

/** The sync line tells how it went. */
export function usePullToSync(): Refresh {
  const account = useAccount();
  const { busy, run } = useAction();
  return { refreshing: busy, onRefresh: () => void run(() => account.sync()) };
}
