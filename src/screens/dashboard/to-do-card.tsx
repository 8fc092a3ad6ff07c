import { useRouter } from 'expo-router';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ExpenseFilter } from '../../core/dashboard/expense-list';
import type { Overview } from '../../core/dashboard/overview';
import { countOf } from '../../core/text';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Bar } from '../../ui/progress';
import { Heading } from '../../ui/text';
import { SPACE } from '../../ui/theme';

interface ToDoCardProps {
  overview: Overview;
  onShow(only: Partial<ExpenseFilter>): void;
}

export function ToDoCard({ overview: { records, basis, toDo }, onShow }: ToDoCardProps): ReactNode {
  const router = useRouter();
  // Rounded down, so that 100% means all of it.
  const percent = basis.adjustedBasisCents === 0 ? 0 : Math.floor((toDo.backedCents * 100) / basis.adjustedBasisCents);
  return (
    <RowGroup>
      <Column gap="sm" style={styles.top}>
        <Heading variant="body">{`${percent}% of your basis is backed by a document`}</Heading>
        <Bar fraction={percent / 100} />
      </Column>
      {toDo.unsureCount > 0 && (
        <ListRow
          icon={CircleHelp}
          title={`Decide on ${countOf(toDo.unsureCount, 'Unsure item')}`}
          onPress={() => onShow({ showing: 'unsure' })}
        />
      )}
      {toDo.missingReceiptCount > 0 && (
        <ListRow
          icon={Receipt}
          title={`Find ${countOf(toDo.missingReceiptCount, 'missing receipt')}`}
          onPress={() => onShow({ showing: 'without_receipt' })}
        />
      )}
      {!toDo.hasClosingStatement && (
        <ListRow
          icon={FileText}
          title="Add the closing statement"
          onPress={() => router.navigate(`/homes/${records.property.id}/documents?add=closing-statement`)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  top: { padding: SPACE.md },
});
