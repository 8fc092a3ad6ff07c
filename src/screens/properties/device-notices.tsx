import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Notice } from '../../ui/notice';
import { useAccountRecords, useSyncStatus } from '../shared/app-context';

/** Reasons why this device may show less than the user saved. */
export function DeviceNotices(): ReactNode {
  const unreadableCount = useAccountRecords((records) => records.unreadablePropertyCount);
  const damaged = useSyncStatus((status) => status.storageWasDamaged);
  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          title="Update the app"
          message={`This version cannot read ${countOf(unreadableCount, 'property', 'properties')} of yours. Nothing is lost.`}
        />
      )}
      {damaged && (
        <Notice
          tone="caution"
          title="This device’s storage was damaged"
          message="Everything that had synced comes back from the server. Check whatever you entered most recently."
        />
      )}
    </>
  );
}
