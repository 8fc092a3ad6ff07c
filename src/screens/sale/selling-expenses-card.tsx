import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { typedSellingAmount } from '../../core/sale/form/sale-fields';
import { SELLING_EXPENSES } from '../../core/sale/selling-expenses';
import { Chip } from '../../ui/chip';
import { MoneyField, type TextFieldProps } from '../../ui/fields/text-field';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { CostLines } from '../shared/cost-lines';
import type { SalePartProps } from './use-sale-reading';

export function SellingExpensesCard({ control }: SalePartProps): ReactNode {
  const { field } = useController({ control, name: 'sellingExpenses' });
  return (
    <Card>
      <Column gap="none">
        <Heading>Selling expenses</Heading>
        <Text variant="secondary">Fill in those that apply. Paying off your mortgage is not one of them.</Text>
      </Column>
      <CostLines
        catalog={SELLING_EXPENSES}
        amountRule={typedSellingAmount}
        lines={field.value}
        onChange={field.onChange}
        renderAmount={(amount, line) => <DollarsOrPercent {...amount} offersPercent={line.kind === 'commission'} />}
      />
    </Card>
  );
}

/** The form holds a percentage as "5%". A phone's number pad has no such key, so two chips add or remove it. */
function DollarsOrPercent({ offersPercent, ...field }: TextFieldProps & { offersPercent: boolean }): ReactNode {
  const { value, onChangeText } = field;
  const isPercent = value.includes('%');
  const digits = value.replace(/[%$]/g, '');
  const asPercent = isPercent && {
    value: digits,
    leading: <Text aria-hidden>%</Text>,
    onChangeText: (text: string) => onChangeText(text === '' && !offersPercent ? '' : `${text.replace('%', '')}%`),
  };
  return (
    <>
      <MoneyField {...field} {...asPercent} />
      {offersPercent && (
        <Row wrap role="radiogroup" aria-label="Type it as">
          <Chip role="radio" label="Dollars" selected={!isPercent} onPress={() => onChangeText(digits)} />
          <Chip role="radio" label="Percent" selected={isPercent} onPress={() => onChangeText(`${digits}%`)} />
        </Row>
      )}
    </>
  );
}
