import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { describeFilter, type ExpenseFilter } from '../../core/dashboard/expense-list';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';

const JOBS_WORTH_REMEMBERING = ['New roof', 'New windows', 'Kitchen remodel', 'New furnace'];

export function NoExpenses({ propertyId }: { propertyId: string }): ReactNode {
  const router = useRouter();
  const add = (title: string): void =>
    router.push({ pathname: `/homes/${propertyId}/expenses/new`, params: { title } });
  return (
    <EmptyState
      drawing="receipt"
      title="No expenses yet"
      message="Start with the big jobs that you remember. A year and a rough amount will do."
    >
      <Row wrap justify="center">
        {JOBS_WORTH_REMEMBERING.map((title) => (
          <Chip key={title} icon={Plus} label={title} onPress={() => add(title)} />
        ))}
      </Row>
    </EmptyState>
  );
}

export function NoMatch({ filter, onClear }: { filter: ExpenseFilter; onClear(): void }): ReactNode {
  return (
    <EmptyState drawing="search" title="Nothing matches" message={`No expense fits ${describeFilter(filter)}.`}>
      <Button label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
