import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';

import { adjustedBasis } from '../../core/basis/adjusted-basis';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/list-row';
import { FigureCard, Worksheet } from '../../ui/worksheet';
import { usePropertyRecords } from '../shared/app-context';
import { IncompleteNotice } from '../shared/incomplete-notice';
import { Screen } from '../shared/screen';
import { SpouseDeathRow } from '../spouse-death/spouse-death-row';
import { AdjustmentRow } from './adjustment-row';

export function AdjustmentsScreen(): ReactNode {
  const router = useRouter();
  const records = usePropertyRecords();
  const basis = useMemo(() => adjustedBasis(records), [records]);
  const newestFirst = [...basis.adjustments].sort((a, b) => (a.adjustment.date < b.adjustment.date ? 1 : -1));
  const edit = (id: string): void => router.push(`/homes/${records.property.id}/adjustments/${id}`);
  return (
    <Screen
      title="Adjustments"
      footer={<Button kind="filled" icon={Plus} label="Add adjustment" onPress={() => edit('new')} />}
    >
      {newestFirst.length === 0 ? (
        <EmptyState
          drawing="receipt"
          title="No adjustments yet"
          message="Energy credits, insurance payouts and depreciation lower your basis, and special assessments raise it."
        />
      ) : (
        <RowGroup>
          {newestFirst.map((effect) => {
            const { id } = effect.adjustment;
            const documentCount = records.documents.filter(({ adjustmentId }) => adjustmentId === id).length;
            return <AdjustmentRow key={id} effect={effect} documentCount={documentCount} onPress={() => edit(id)} />;
          })}
        </RowGroup>
      )}
      <SpouseDeathRow />
      <IncompleteNotice />
      <FigureCard label="Adjusted basis" cents={basis.adjustedBasisCents}>
        <Worksheet onHero lines={basis.lines} />
      </FigureCard>
    </Screen>
  );
}
