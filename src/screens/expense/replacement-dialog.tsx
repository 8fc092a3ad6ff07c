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

const PAGE_SIZE = 8;

interface ReplacementDialogProps {
  candidates: readonly Replacement[];
  /** The expense being saved. It is itself a candidate if later work is already on record. */
  expenseId: string;
  onAnswer(replaced: readonly Replacement[]): void;
  onDismiss(): void;
}

/** Asks, on saving a second roof, whether the first is gone. */
export function ReplacementDialog({ candidates, expenseId, onAnswer, onDismiss }: ReplacementDialogProps): ReactNode {
  // Several candidates may be in different rooms, so none is preselected: one tap must not drop them all from the basis.
  const hasSeveral = candidates.length > 1;
  const [selected, setSelected] = useState(hasSeveral ? [] : candidates);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const actions = (
    <>
      <Button label="No, still there" onPress={() => onAnswer([])} />
      <Button kind="filled" label="Yes, replaced" disabled={selected.length === 0} onPress={() => onAnswer(selected)} />
    </>
  );
  return (
    <Dialog title="Was the earlier work replaced?" onDismiss={onDismiss} actions={actions}>
      {hasSeveral && <Text>Check each one that is no longer part of the home.</Text>}
      <Column gap="sm">
        {candidates.slice(0, visibleCount).map((candidate) => {
          const { old, by } = candidate;
          const successorNote = old.id === expenseId ? `. Followed in ${yearOf(by.date)} by “${by.title}”.` : '';
          return (
            <Checkbox
              key={old.id}
              label={`${old.title}, ${formatMoney(signedAmountCents(old))}`}
              hint={formatDate(old.date) + successorNote}
              value={selected.includes(candidate)}
              onChange={(checked) =>
                setSelected(checked ? [...selected, candidate] : selected.filter((other) => other !== candidate))
              }
            />
          );
        })}
        {candidates.length > visibleCount && (
          <Button kind="text" label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </Column>
      <Text variant="secondary">
        Replaced work stays on record, but the IRS no longer counts it. If only part of a job is gone, answer No, and
        split that expense in two.
      </Text>
    </Dialog>
  );
}
