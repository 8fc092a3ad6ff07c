import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAccountRecords } from './app-context';

export function AttentionBanner(): ReactNode {
  const router = useRouter();
  const count = useAccountRecords((records) => records.needsAttention.length);
  if (count === 0) return null;
  return (
    <Notice
      tone="caution"
      title="Needs attention"
      message={`${countOf(count, 'change is', 'changes are')} waiting for your decision.`}
    >
      <Button label="Review" onPress={() => router.push('/attention')} />
    </Notice>
  );
}
