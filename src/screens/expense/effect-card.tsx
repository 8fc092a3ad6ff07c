import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { expenseEffect } from '../../core/basis/expense-effect';
import { verdictOf } from '../../core/classification/rulings';
import { contradicts, lawfulGuidance } from '../../core/classification/second-opinion';
import type { ExpenseChoices } from '../../core/expenses/expense-form';
import { STANDING_LABELS, standingOf } from '../../core/records/expense';
import { parseTypedDate } from '../../core/typed-date';
import { StandingBadge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { usePropertyRecords, useToday } from '../shared/app-context';
import type { ExpenseForm } from './use-expense-editor';

/** Whether the expense counts as the form stands, and what the IRS says of such work. */
export function EffectCard({ form, choices }: { form: ExpenseForm; choices: ExpenseChoices }): ReactNode {
  const { classification, suggestion } = choices;
  const { property } = usePropertyRecords();
  const today = useToday();
  const [helperAnswers, dateText, moneyBack, replaced] = useWatch({
    control: form.control,
    name: ['helperAnswers', 'date', 'moneyBack', 'replaced'],
  });
  const typedDate = parseTypedDate(dateText, today);
  const date = typedDate.ok ? typedDate.value : today;
  const facts = { classification, date, moneyBack, amountCents: 0, replacedDate: replaced ? today : null };
  const lawful = lawfulGuidance(helperAnswers, suggestion);
  const against = lawful !== null && contradicts(lawful, classification);
  return (
    <>
      <Card gap="sm">
        <StandingBadge standing={standingOf(facts)} />
        <Text variant="secondary">
          {expenseEffect(property, facts).reason}
          {lawful && !against && ` ${lawful.guidance}`}
        </Text>
        {lawful && !against && <Text variant="caption">{`Source: ${lawful.source}`}</Text>}
      </Card>
      {against && (
        <Notice tone="caution" title={verdictOf(lawful)} message={`${lawful.guidance} Source: ${lawful.source}.`}>
          <Button
            label={`Change to ${STANDING_LABELS[lawful.classification]}`}
            onPress={() => form.setValue('classification', lawful.classification)}
          />
        </Notice>
      )}
    </>
  );
}
