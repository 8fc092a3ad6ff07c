import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { expenseEffect } from '../../core/basis/expense-effect';
import { verdictOf } from '../../core/classification/rulings';
import { contradicts, lawfulGuidance } from '../../core/classification/second-opinion';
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
  const lawful = lawfulGuidance(helperAnswers, suggestion);
  const hasConflict = lawful !== null && contradicts(lawful, classification);
  return (
    <>
      {hasConflict && (
        <Notice tone="caution" title={verdictOf(lawful)} message={`${lawful.guidance} Source: ${lawful.source}.`}>
          <Button
            label={`Change to ${STANDING_LABELS[lawful.classification]}`}
            onPress={() => form.setValue('classification', lawful.classification)}
          />
        </Notice>
      )}
      <Card flush>
        <Column gap="sm" style={styles.body}>
          <BasisEffect form={form} classification={classification} />
          {lawful && !hasConflict && (
            <Column gap="xs">
              <Text variant="secondary">{lawful.guidance}</Text>
              <Text variant="caption">{`Source: ${lawful.source}`}</Text>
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
