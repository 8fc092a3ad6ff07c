import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isWhole } from '../../core/basis/share';
import { FormDate, FormMoney } from '../../ui/form/form-fields';
import { Card, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { SellingExpenseFields } from './selling-expense-fields';
import type { SalePartProps } from './use-sale-form';

export function SaleCard({ control }: SalePartProps): ReactNode {
  const today = useToday();
  const { share } = usePropertyRecords().property.history;
  const priceHint = isWhole(share) ? 'A guess will do.' : 'For the whole home.';
  return (
    <Card>
      <Heading>If you sell</Heading>
      <Row wrap gap="md" align="flex-start">
        <FormMoney control={control} name="salePrice" label="Sale price" hint={priceHint} style={styles.field} />
        <FormDate
          control={control}
          name="saleDate"
          label="Sale date"
          hint="The day of the closing."
          today={today}
          style={styles.field}
        />
      </Row>
      <SellingExpenseFields control={control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
