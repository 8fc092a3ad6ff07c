import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Notice } from '../../ui/notice';
import { useAccountRecords } from '../shared/app-context';
import { StorageDamageNotice } from '../shared/storage-damage-notice';

/** Reasons why this device may show less than the user saved. */
export function DeviceNotices(): ReactNode {
  const unreadableCount = useAccountRecords((records) => records.unreadablePropertyCount);
  return (
    <>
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
