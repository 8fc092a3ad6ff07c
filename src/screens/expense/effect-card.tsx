import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { expenseEffect } from '../../core/basis/expense-effect';
import { formatGuidance, verdictOf } from '../../core/classification/rulings';
import { contradicts, getIrsGuidance } from '../../core/classification/second-opinion';
import type { ExpenseChoices } from '../../core/expenses/expense-form';
import { formatMoney, parseTypedMoney } from '../../core/money';
import { STANDING_LABELS, standingOf, type Classification } from '../../core/records/expense';
import { parseTypedDate } from '../../core/typed-date';
import { StandingBadge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { usePropertyRecords, useToday } from '../shared/app-context';
import type { ExpenseForm } from './use-expense-editor';

interface EffectCardProps {
  form: ExpenseForm;
  choices: ExpenseChoices;
  onOpenHelper(): void;
}

/** The effect of the form's current values on the basis, and the IRS guidance for such work. */
export function EffectCard({
  form,
  choices: { classification, suggestion },
  onOpenHelper,
}: EffectCardProps): ReactNode {
  const helperAnswers = useWatch({ control: form.control, name: 'helperAnswers' });
  const irsGuidance = getIrsGuidance(helperAnswers, suggestion);
  const hasConflict = irsGuidance !== null && contradicts(irsGuidance, classification);
  return (
    <>
      {hasConflict && (
        <Notice tone="caution" title={verdictOf(irsGuidance)} message={formatGuidance(irsGuidance)}>
          <Button
            label={`Change to ${STANDING_LABELS[irsGuidance.classification]}`}
            onPress={() => form.setValue('classification', irsGuidance.classification)}
          />
        </Notice>
      )}
      <Card flush>
        <Column gap="sm" style={styles.body}>
          <BasisEffect form={form} classification={classification} />
          {irsGuidance && !hasConflict && (
            <Column gap="xs">
              <Text variant="secondary">{irsGuidance.guidance}</Text>
              <Text variant="caption">{`Source: ${irsGuidance.source}`}</Text>
            </Column>
          )}
        </Column>
        <Divider />
        <Button
          kind="text"
          icon={CircleHelp}
          label="Help me decide"
          onPress={onOpenHelper}
          style={styles.helperButton}
        />
      </Card>
    </>
  );
}

function BasisEffect({ form, classification }: { form: ExpenseForm; classification: Classification }): ReactNode {
  const { property } = usePropertyRecords();
  const today = useToday();
  const [amountText, dateText, moneyBack, replaced] = useWatch({
    control: form.control,
    name: ['amount', 'date', 'moneyBack', 'replaced'],
  });
  const amount = parseTypedMoney(amountText);
  const date = parseTypedDate(dateText, today);
  const expense = {
    classification,
    moneyBack,
    amountCents: amount.ok ? amount.value : 0,
    date: date.ok ? date.value : today,
    replacedDate: replaced ? today : null,
  };
  const { countedCents, reason } = expenseEffect(property, expense);
  const countedAmount = formatMoney(Math.abs(countedCents));
  // The badge explains the other cases. An improvement counts for less if it was replaced or predates a step-up.
  const isReduced = classification === 'improvement' && Math.abs(countedCents) !== expense.amountCents;
  return (
    <>
      <Row wrap justify="space-between">
        <StandingBadge standing={standingOf(expense)} />
        {countedCents !== 0 && (
          <Text variant="secondary" strong>{`Basis ${countedCents > 0 ? '+' : '−'}${countedAmount}`}</Text>
        )}
      </Row>
      {isReduced && <Text variant="secondary">{reason}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.md },
  // Leaves room for the focus ring, which the card would clip.
  helperButton: { margin: SPACE.xs },
});
