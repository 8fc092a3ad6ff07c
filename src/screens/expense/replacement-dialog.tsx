import { useState, type ReactNode } from 'react';

import { formatDate, yearOf } from '../../core/dates';
import type { Replacement } from '../../core/expenses/replacements';
import { formatMoney } from '../../core/money';
import { signedAmountCents } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Checkbox } from '../../ui/fields/checkbox';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface ReplacementDialogProps {
  candidates: readonly Replacement[];
  onAnswer(replaced: readonly Replacement[]): void;
  onDismiss(): void;
}

/** A second roof asks about the first. */
export function ReplacementDialog({ candidates, onAnswer, onDismiss }: ReplacementDialogProps): ReactNode {
  const [gone, setGone] = useState(candidates);
  return (
    <Dialog
      title="Was the earlier work replaced?"
      onDismiss={onDismiss}
      actions={
        <>
          <Button label="No, still there" onPress={() => onAnswer([])} />
          <Button kind="filled" label="Yes, replaced" disabled={gone.length === 0} onPress={() => onAnswer(gone)} />
        </>
      }
    >
      <Text>
        The IRS counts only improvements that are still part of the home. Replaced work stays on record, but leaves your
        basis.
      </Text>
      <Column gap="sm">
        {candidates.map((candidate) => {
          const { old, by } = candidate;
          return (
            <Checkbox
              key={old.id}
              label={`${old.title}, ${formatMoney(signedAmountCents(old))}`}
              hint={`From ${formatDate(old.date)}. Followed in ${yearOf(by.date)} by “${by.title}”.`}
              value={gone.includes(candidate)}
              onChange={(ticked) => setGone(ticked ? [...gone, candidate] : gone.filter((each) => each !== candidate))}
            />
          );
        })}
      </Column>
    </Dialog>
  );
}
