import { useMemo, useState, type ReactNode } from 'react';

import { formatDate } from '../../core/dates';
import { formatMoney } from '../../core/money';
import type { PropertyRecords } from '../../core/records/property-records';
import type { SaleEstimate } from '../../core/records/sale-estimate';
import { estimateSale } from '../../core/sale/estimate-sale';
import { ConfirmDialog } from '../../ui/dialog';
import { Choice, type Option } from '../../ui/fields/choice';
import { Card } from '../../ui/layout';
import { usePropertyRecords } from '../shared/app-context';
import { DeleteButton } from '../shared/delete-button';
import type { SaleForm } from './use-sale-form';

export function SavedEstimates({ saleForm: { opened, changed, open } }: { saleForm: SaleForm }): ReactNode {
  const records = usePropertyRecords();
  const options = useMemo(() => estimateOptions(records), [records]);
  const [wanted, setWanted] = useState<SaleEstimate | null>(null);
  if (options.length === 0) return null;

  return (
    <Card>
      <Choice
        label="Saved estimates"
        hint={`${changed ? 'Your changes are not saved yet. ' : ''}Each is worked out afresh from today’s records. Your report shows the one saved last.`}
        options={options}
        value={changed ? null : (opened?.id ?? null)}
        onChange={(id) => (changed ? setWanted : open)(records.saleEstimates.find((saved) => saved.id === id) ?? null)}
      />
      {opened && !changed && (
        <DeleteButton
          label="Delete this estimate"
          consequence="Its price and answers cannot be restored. Your expenses and adjustments stay."
          edit={{ table: 'saleEstimates', row: { ...opened, deleted: true } }}
        />
      )}
      {wanted && (
        <ConfirmDialog
          title="Open the saved estimate?"
          message="It takes the place of what you have typed, which is not saved."
          confirmLabel="Open it"
          onCancel={() => setWanted(null)}
          onConfirm={() => {
            open(wanted);
            setWanted(null);
          }}
        />
      )}
    </Card>
  );
}

function estimateOptions(records: PropertyRecords): Option<string>[] {
  const newestFirst = [...records.saleEstimates].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  return newestFirst.map((estimate) => {
    const result = estimateSale(records, estimate);
    return {
      value: estimate.id,
      label: `${formatMoney(estimate.salePriceCents)} on ${formatDate(estimate.saleDate)}`,
      hint: result.kind === 'referral' ? 'Needs a tax professional' : `${formatMoney(result.taxableCents)} taxable`,
    };
  });
}
