import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactNode } from 'react';

import { countOf } from '../../core/text';
import type { UnsentWork } from '../../data/account';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { FailureNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useSession } from '../shared/app-context';
import { ConfirmActionDialog } from '../shared/confirm-action-dialog';
import { useAction } from '../shared/use-action';

export function SignOutRow(): ReactNode {
  const session = useSession();
  const action = useAction();
  const [unsent, setUnsent] = useState<UnsentWork | null>(null);
  const signOut = (discardUnsent: boolean): void => {
    void action.run(async () => {
      const result = await session.signOut({ discardUnsent });
      setUnsent(result.ok ? result.value : null);
      return result;
    });
  };
  const stay = (): void => setUnsent(null);
  const actions = (
    <>
      <Button destructive label="Sign out and lose it" busy={action.busy} onPress={() => signOut(true)} />
      <Button kind="filled" label="Stay signed in" disabled={action.busy} onPress={stay} />
    </>
  );
  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        detail={action.busy ? 'Syncing first' : undefined}
        onPress={() => signOut(false)}
      />
      <FailureNotice message={action.failure} />
      {unsent && (
        <Dialog title="Some work is only on this device" onDismiss={stay} actions={actions}>
          <Text>Signing out clears this device, and you would lose {inWords(unsent)}.</Text>
        </Dialog>
      )}
    </>
  );
}

function inWords({ changeCount, fileCount, draftCount }: UnsentWork): string {
  const kinds = [
    [changeCount, 'unsent change'],
    [fileCount, 'unsent file'],
    [draftCount, 'unfinished form'],
  ] as const;
  return kinds
    .filter(([count]) => count > 0)
    .map(([count, noun]) => countOf(count, noun))
    .join(' and ');
}

export function SignOutOthersRow(): ReactNode {
  const session = useSession();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const handleSignedOut = (): void => {
    setIsConfirming(false);
    toast('Your other devices are signed out.');
  };
  return (
    <>
      <ListRow icon={MonitorSmartphone} title="Sign out other devices" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          title="Sign out other devices?"
          message="Every other phone and browser will have to sign in again. You stay signed in here."
          confirmLabel="Sign them out"
          action={() => session.signOutOtherDevices()}
          onSuccess={handleSignedOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
