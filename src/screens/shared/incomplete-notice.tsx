import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Notice } from '../../ui/notice';
import { usePropertyRecords } from './app-context';

export function IncompleteNotice(): ReactNode {
  const { unreadableCount } = usePropertyRecords();
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="caution"
      title="These totals are incomplete"
      message={`This version of the app cannot read ${countOf(unreadableCount, 'record')}. Nothing is lost. Update the app to see everything.`}
    />
  );
}
