import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Notice } from '../../ui/notice';
import { useAccountRecords, useSessionState } from '../shared/app-context';
import { StorageDamageNotice } from '../shared/storage-damage-notice';

/** Reasons why this device may show less than the user saved. */
export function DeviceNotices(): ReactNode {
  const unreadableCount = useAccountRecords((records) => records.unreadablePropertyCount);
  const session = useSessionState();
  return (
    <>
      {session.phase === 'signed_in' && session.hasOrphanedAccount && (
        <Notice
          tone="caution"
          title="Earlier records are on this device"
          message="They belong to an account that the server no longer knows. Sign out to download or remove them."
        />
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
