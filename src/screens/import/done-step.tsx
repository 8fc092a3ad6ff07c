import { useState, type ReactNode } from 'react';

import { adjustedBasis } from '../../core/basis/adjusted-basis';
import { formatMoney } from '../../core/money';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { usePropertyRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useGoBack } from '../shared/use-go-back';
import { useUndoImport } from './use-undo-import';

export function DoneStep({ importId, onStartOver }: { importId: string; onStartOver(): void }): ReactNode {
  const records = usePropertyRecords();
  const goBack = useGoBack();
  const { undo, busy, failure } = useUndoImport();
  const imported = records.expenses.filter((expense) => expense.importId === importId);
  const [count] = useState(imported.length);
  const unsureCount = imported.filter((expense) => expense.classification === 'unsure').length;
  return (
    <Screen title="Import expenses">
      <EmptyState
        drawing="done"
        title={`${countOf(count, 'expense')} imported`}
        message={`Your adjusted basis is now ${formatMoney(adjustedBasis(records).adjustedBasisCents)}.`}
      >
        <Button kind="filled" label="Go to the overview" onPress={goBack} />
      </EmptyState>
      {unsureCount > 0 && (
        <Notice
          tone="caution"
          message={`${countOf(unsureCount, 'expense is', 'expenses are')} marked Unsure, and not counted yet. The overview’s to-do list helps you decide.`}
        />
      )}
      <FailureNotice message={failure} />
      <Row wrap justify="center">
        <Button label="Undo import" busy={busy} onPress={async () => (await undo(imported)) && onStartOver()} />
        <Button label="Import another file" onPress={onStartOver} />
      </Row>
    </Screen>
  );
}
