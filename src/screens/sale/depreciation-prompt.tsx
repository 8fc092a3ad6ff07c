import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { formatMoney, sumCents } from '../../core/money';
import { isUnitDepreciation } from '../../core/sale/depreciation';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { usePropertyRecords } from '../shared/app-context';
import { useLiveEstimate } from './live-estimate';

const USES = {
  rental: { kind: 'depreciation', advice: 'Add up the depreciation on Schedule E for the years that it was rented.' },
  office: {
    kind: 'depreciation',
    advice: 'Add up the depreciation on Form 8829 or Schedule E. The simplified $5-a-square-foot method has none.',
  },
  unit: { kind: 'unit_depreciation', advice: 'Add up the depreciation on the unit from your tax returns.' },
} as const;

/** Depreciation changes the basis itself, so it is recorded as an adjustment and not inside one estimate. */
export function DepreciationPrompt({ use }: { use: keyof typeof USES }): ReactNode {
  const router = useRouter();
  const { property, adjustments } = usePropertyRecords();
  const { kind, advice } = USES[use];
  const { circumstances } = useLiveEstimate().sale;
  const recorded = adjustments.filter((adjustment) =>
    use === 'unit' ? isUnitDepreciation(adjustment.kind, circumstances) : adjustment.kind === kind,
  );
  const path = `/homes/${property.id}/adjustments`;
  if (recorded.length === 0) {
    return (
      <Notice title="Depreciation lowers your basis" message={advice}>
        <Button label="Add depreciation" onPress={() => router.push(`${path}/new?kind=${kind}`)} />
      </Notice>
    );
  }
  return (
    <Notice
      title={`${formatMoney(sumCents(recorded))} of depreciation is recorded`}
      message="Check that it covers every year."
    >
      <Button label="See the entries" onPress={() => router.push(path)} />
    </Notice>
  );
}
