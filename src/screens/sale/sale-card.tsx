import type { ReactNode } from 'react';

import { FILING_STATUS_LABELS } from '../../core/records/filing-status';
import { optionsOf } from '../../ui/fields/choice';
import { Select } from '../../ui/fields/select';
import { FormDate, FormMoney } from '../../ui/form/form-fields';
import { Card } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useToday } from '../shared/app-context';
import { usePropertyChange } from './use-property-change';
import type { SalePartProps } from './use-sale-reading';

export function SaleCard({ control }: SalePartProps): ReactNode {
  const today = useToday();
  const { property, change, failure } = usePropertyChange();
  return (
    <Card>
      <Heading>If you sell</Heading>
      <FormMoney control={control} name="salePrice" label="Sale price" hint="A guess will do. You can try others." />
      <FormDate control={control} name="saleDate" label="Sale date" hint="The day of the closing." today={today} />
      <Select
        label="Filing status"
        hint="For the year of the sale. A change is saved with this home."
        options={optionsOf(FILING_STATUS_LABELS)}
        value={property.filingStatus}
        error={failure ?? undefined}
        onChange={(filingStatus) => change({ filingStatus })}
      />
    </Card>
  );
}
