import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { typedSellingAmount } from '../../core/sale/form/sale-fields';
import { SELLING_EXPENSES } from '../../core/sale/selling-expenses';
import { MoneyField, type TextFieldProps } from '../../ui/fields/text-field';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CostLines } from '../shared/cost-lines';
import { SegmentedChoice } from '../../ui/fields/segmented-choice';
import type { SalePartProps } from './use-sale-form';

const UNITS = [
  { value: false, label: 'Dollars', symbol: '$' },
  { value: true, label: 'Percent', symbol: '%' },
];

export function SellingExpenseFields({ control }: SalePartProps): ReactNode {
  const { field } = useController({ control, name: 'sellingExpenses' });
  return (
    <Column gap="sm" role="group" aria-label="Selling expenses">
      <CostLines
        catalog={SELLING_EXPENSES}
        amountRule={typedSellingAmount}
        lines={field.value}
        onChange={field.onChange}
        renderAmount={(amountField, { kind, amount }) => (
          <AmountField {...amountField} hasUnitChoice={kind === 'commission' || amount.includes('%')} />
        )}
      />
      <Text variant="secondary">
        Add transfer tax, staging, legal fees and other selling expenses. Paying off your mortgage is not one.
      </Text>
    </Column>
  );
}

/** The form stores a percentage as "5%". A phone's number pad has no % key, so the unit choice adds or removes it. */
function AmountField({ hasUnitChoice, ...field }: TextFieldProps & { hasUnitChoice: boolean }): ReactNode {
  const { value, onChangeText } = field;
  const isPercent = value.includes('%');
  const digits = value.replace(/[%$]/g, '');
  const percentProps = isPercent && {
    value: digits,
    leading: null,
    formattedValue: undefined,
    onChangeText: (text: string) => onChangeText(`${text.replace('%', '')}%`),
  };
  const unitChoice = hasUnitChoice && (
    <SegmentedChoice
      aria-label="Type it as"
      options={UNITS}
      value={isPercent}
      onChange={(toPercent) => onChangeText(toPercent ? `${digits}%` : digits)}
    />
  );
  return <MoneyField {...field} {...percentProps} trailing={unitChoice} />;
}
