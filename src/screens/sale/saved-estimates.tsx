import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';

import { formatDate } from '../../core/dates';
import { formatMoney } from '../../core/money';
import { sortByLatestUpdate } from '../../core/records/fields';
import type { PropertyRecords } from '../../core/records/property-records';
import type { SaleEstimate } from '../../core/records/sale-estimate';
import { estimateSale } from '../../core/sale/estimate-sale';
import { Button, type ButtonProps } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { Choice, type Option } from '../../ui/fields/choice';
import { Card } from '../../ui/layout';
import { usePropertyRecords } from '../shared/app-context';
import { DeleteButton } from '../shared/delete-button';
import { useLiveEstimate } from './live-estimate';
import type { SaleForm } from './use-sale-form';

export function SavedEstimates({ saleForm }: { saleForm: SaleForm }): ReactNode {
  const { opened, changed, open, saving, save } = saleForm;
  const records = usePropertyRecords();
  const options = useMemo(() => buildEstimateOptions(records), [records]);
  const [pendingEstimate, setPendingEstimate] = useState<SaleEstimate | null>(null);
  if (options.length === 0) return null;

  return (
    <Card>
      <Choice
        label="Saved estimates"
        hint={`${changed ? 'Your changes are not saved yet. ' : ''}Each is worked out afresh from today’s records. Your report shows the one saved last.`}
        options={options}
        value={changed ? null : (opened?.id ?? null)}
        onChange={(id) =>
          (changed ? setPendingEstimate : open)(records.saleEstimates.find((saved) => saved.id === id) ?? null)
        }
      />
      {opened && changed && <SaveAsNewButton busy={saving.busy} onPress={() => void save(null)} />}
      {opened && !changed && (
        <DeleteButton
          label="Delete this estimate"
          consequence="Its price and answers cannot be restored. Your expenses and adjustments stay."
          edit={{ table: 'saleEstimates', row: { ...opened, deleted: true } }}
        />
      )}
      {pendingEstimate && (
        <ConfirmDialog
          title="Open the saved estimate?"
          message="It takes the place of what you have typed, which is not saved."
          confirmLabel="Open it"
          onCancel={() => setPendingEstimate(null)}
          onConfirm={() => {
            open(pendingEstimate);
            setPendingEstimate(null);
          }}
        />
      )}
    </Card>
  );
}

function SaveAsNewButton(props: Pick<ButtonProps, 'busy' | 'onPress'>): ReactNode {
  const { problems } = useLiveEstimate();
  return <Button {...props} icon={Plus} label="Save as new" disabled={problems.length > 0} />;
}

function buildEstimateOptions(records: PropertyRecords): Option<string>[] {
  const newestFirst = sortByLatestUpdate(records.saleEstimates);
  return newestFirst.map((estimate) => ({
    value: estimate.id,
    label: `${formatMoney(estimate.salePriceCents)} on ${formatDate(estimate.saleDate)}`,
    hint: describeResult(records, estimate),
  }));
}

function describeResult(records: PropertyRecords, estimate: SaleEstimate): string {
  if (estimate.saleDate <= records.property.purchaseDate) return 'Needs a sale date after the purchase date';
  const result = estimateSale(records, estimate);
  return result.kind === 'referral' ? 'Needs a tax professional' : `${formatMoney(result.taxableCents)} taxable`;
}
