import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ViewStyle } from 'react-native';

import { FormDate, FormMoney } from '../../ui/form/form-fields';
import { Row } from '../../ui/layout';
import { useFontScale } from '../../ui/use-font-scale';
import { useToday } from '../shared/app-context';
import type { ExpenseForm } from './use-expense-editor';

const AMOUNT_MIN_WIDTH = 132;
/** The dollar sign and the padding around the typed amount. */
const AMOUNT_FRAME_WIDTH = 50;
const CHARACTER_WIDTH = 9;
const DATE_MIN_WIDTH = 180;

/** Side by side where both fit at the user's text size, and stacked otherwise. */
export function AmountAndDateFields({ form }: { form: ExpenseForm }): ReactNode {
  const { control } = form;
  const today = useToday();
  const fontScale = useFontScale();
  const [amount, moneyBack, estimated] = useWatch({ control, name: ['amount', 'moneyBack', 'estimated'] });
  const amountWidth = Math.max(AMOUNT_MIN_WIDTH, AMOUNT_FRAME_WIDTH + amount.length * CHARACTER_WIDTH);
  return (
    <Row wrap gap="md" align="flex-start">
      <FormMoney
        control={control}
        name="amount"
        label="Amount"
        hint={getAmountHint(moneyBack, estimated)}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('date')}
        style={getColumnStyle(amountWidth, fontScale)}
      />
      <FormDate
        control={control}
        name="date"
        label="Date"
        hint="Or just the year"
        today={today}
        selectTextOnFocus
        style={getColumnStyle(DATE_MIN_WIDTH, fontScale)}
      />
    </Row>
  );
}

function getAmountHint(moneyBack: boolean, estimated: boolean): string {
  if (moneyBack) return 'What you got back';
  return estimated ? 'Your best estimate' : 'With sales tax';
}

function getColumnStyle(minWidth: number, fontScale: number): ViewStyle {
  return { flexBasis: minWidth * fontScale, flexGrow: 1, flexShrink: 1 };
}
