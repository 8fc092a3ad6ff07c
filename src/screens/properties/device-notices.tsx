import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAccountRecords, useSessionState } from '../shared/app-context';
import { StorageDamageNotice } from '../shared/storage-damage-notice';

/** Reasons why this device may show less than the user saved. */
export function DeviceNotices(): ReactNode {
  const router = useRouter();
  const unreadableCount = useAccountRecords((records) => records.unreadablePropertyCount);
  const session = useSessionState();
  return (
    <>
      {session.phase === 'signed_in' && session.hasOrphanedAccount && (
        <Notice
          tone="caution"
          title="Earlier records are on this device"
          message="They belong to an account that the server no longer has. Sign out to download them, or to remove them once they are restored."
        >
          <Button label="Go to Settings" onPress={() => router.push('/settings')} />
        </Notice>
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          title="Update the app"
          message={`This version cannot read ${countOf(unreadableCount, 'property', 'properties')} of yours. Nothing is lost.`}
        />
      )}
      <StorageDamageNotice />
    </>
  );
}
