import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Notice } from '../../ui/notice';
import { usePropertyRecords } from './app-context';
import { StorageDamageNotice } from './storage-damage-notice';

/** Reasons why a home's totals may lack rows that the user saved. */
export function IncompleteNotice(): ReactNode {
  const { unreadableCount } = usePropertyRecords();
  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          title="These totals are incomplete"
          message={`This version of the app cannot read ${countOf(unreadableCount, 'record')}. Nothing is lost. Update the app to see everything.`}
        />
      )}
      <StorageDamageNotice />
    </>
  );
}
