import type { ReactNode } from 'react';

import { adjustedBasis } from '../../core/basis/adjusted-basis';
import { formatDate } from '../../core/dates';
import { formatMoney } from '../../core/money';
import type { SpouseDeath } from '../../core/records/property-history';
import { Notice } from '../../ui/notice';
import { usePropertyRecords } from '../shared/app-context';

export function StepUpPreview({ spouseDeath }: { spouseDeath: SpouseDeath }): ReactNode {
  const records = usePropertyRecords();
  const { property } = records;
  if (spouseDeath.date <= property.purchaseDate) {
    return (
      <Notice
        title="The basis does not change"
        message={`The home became yours on ${formatDate(property.purchaseDate)}, so your records already start from that day.`}
      />
    );
  }
  const basisWith = (death: SpouseDeath | null): string => {
    const history = { ...property.history, spouseDeath: death };
    return formatMoney(adjustedBasis({ ...records, property: { ...property, history } }).adjustedBasisCents);
  };
  return (
    <Notice
      tone="positive"
      title={`Your adjusted basis is ${basisWith(spouseDeath)}`}
      message={`Without this it would be ${basisWith(null)}.`}
    />
  );
}
