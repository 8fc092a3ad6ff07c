import { useMemo, type ReactNode } from 'react';

import { formatLocalDate } from '../../core/dates';
import { pastImports } from '../../core/import/imported-expenses';
import { formatMoney } from '../../core/money';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { usePropertyRecords } from '../shared/app-context';
import { useUndoImport } from './use-undo-import';

export function PastImports(): ReactNode {
  const records = usePropertyRecords();
  const imports = useMemo(() => pastImports(records), [records]);
  const { undo, busy, failure } = useUndoImport();
  if (imports.length === 0) return null;
  return (
    <Card>
      <Heading>Earlier imports</Heading>
      <Text variant="secondary">
        Undo moves an import’s expenses to Recently deleted, including any you have edited.
      </Text>
      <FailureNotice message={failure} />
      {imports.map(({ importId, expenses, totalCents, importedAt }) => {
        const count = countOf(expenses.length, 'expense');
        const day = formatLocalDate(importedAt);
        return (
          <Row key={importId}>
            <Column gap="none" fill>
              <Text strong>{count}</Text>
              <Text variant="secondary">{`${day} · ${formatMoney(totalCents)}`}</Text>
            </Column>
            <Button
              label="Undo"
              aria-label={`Undo the import of ${count} on ${day}`}
              disabled={busy}
              onPress={() => undo(expenses)}
            />
          </Row>
        );
      })}
    </Card>
  );
}
