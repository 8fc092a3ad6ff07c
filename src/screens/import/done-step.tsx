import { useState, type ReactNode } from 'react';

import { adjustedBasis } from '../../core/basis/adjusted-basis';
import { formatMoney } from '../../core/money';
import { countOf } from '../../core/text';
import { Button, ButtonRow } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { usePropertyRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useGoBack } from '../shared/use-go-back';
import { useUndoImport } from './use-undo-import';

export function DoneStep({ importId, onStartOver }: { importId: string; onStartOver(): void }): ReactNode {
  const records = usePropertyRecords();
  const goBack = useGoBack();
  const { undo, busy, failure } = useUndoImport();
  const imported = records.expenses.filter((expense) => expense.importId === importId);
  const [title] = useState(`${countOf(imported.length, 'expense')} imported`);
  const unsureCount = imported.filter((expense) => expense.classification === 'unsure').length;
  useAnnouncement(title);

  async function undoImport(): Promise<void> {
    if (await undo(imported)) onStartOver();
  }

  return (
    <Screen title="Import expenses">
      <EmptyState
        drawing="done"
        title={title}
        message={`Your adjusted basis is now ${formatMoney(adjustedBasis(records).adjustedBasisCents)}.`}
      />
      {unsureCount > 0 && (
        <Notice
          tone="caution"
          message={`${countOf(unsureCount, 'expense is', 'expenses are')} marked Unsure, and not counted yet. The overview’s to-do list helps you decide.`}
        />
      )}
      <FailureNotice message={failure} />
      <Column gap="sm">
        <Button kind="filled" label="Go to the overview" onPress={goBack} />
        <ButtonRow>
          <Button label="Import more" onPress={onStartOver} />
          <Button label="Undo import" busy={busy} onPress={undoImport} />
        </ButtonRow>
      </Column>
    </Screen>
  );
}
