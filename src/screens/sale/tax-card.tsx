import { memo, type ReactNode } from 'react';

import type { TaxEstimate } from '../../core/sale/sale-result';
import { FormMoney, FormText } from '../../ui/form/form-fields';
import { Card } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { Worksheet } from '../../ui/worksheet';
import type { SalePartProps } from './use-sale-form';

export function TaxCard({ control, tax }: SalePartProps & { tax: TaxEstimate | null }): ReactNode {
  return (
    <Card>
      <Heading>The tax in dollars</Heading>
      <TaxFields control={control} />
      {tax && (
        <>
          <Worksheet lines={tax.lines} />
          <Text variant="secondary">{tax.assumptions}</Text>
        </>
      )}
    </Card>
  );
}

const TaxFields = memo(function TaxFields({ control }: SalePartProps): ReactNode {
  return (
    <>
      <FormMoney
        control={control}
        name="income"
        label="Your income that year"
        hint="Roughly, before deductions and without this sale. On a joint return, both of yours."
      />
      <FormText
        control={control}
        name="stateRate"
        label="State tax rate (optional)"
        inputMode="decimal"
        leading={<Text aria-hidden>%</Text>}
      />
    </>
  );
});
