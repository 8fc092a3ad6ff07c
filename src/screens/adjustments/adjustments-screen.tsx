import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { adjustedBasis } from '../../core/basis/adjusted-basis';
import { ADJUSTMENT_KINDS } from '../../core/basis/adjustment-kinds';
import { countDocuments } from '../../core/documents/document-owners';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow, RowGroup } from '../../ui/list-row';
import { FigureCard, Worksheet } from '../../ui/worksheet';
import { usePropertyRecords } from '../shared/app-context';
import { IncompleteNotice } from '../shared/incomplete-notice';
import { Screen } from '../shared/screen';
import { SpouseDeathRow } from '../shared/spouse-death-row';
import { AdjustmentRow } from './adjustment-row';
import { COMMON_KINDS } from './common-kinds';

/** The other rows mount in a second render. */
const ROWS_ABOVE_FOLD = 10;

export function AdjustmentsScreen(): ReactNode {
  const router = useRouter();
  const records = usePropertyRecords();
  const basis = useMemo(() => adjustedBasis(records), [records]);
  const newestFirst = [...basis.adjustments].sort((a, b) => (a.adjustment.date < b.adjustment.date ? 1 : -1));
  const renderedCount = useDeferredValue(Infinity, ROWS_ABOVE_FOLD);
  const documentCounts = useMemo(() => countDocuments(records.documents), [records.documents]);
  const openEditor = (path: string): void => router.push(`/homes/${records.property.id}/adjustments/${path}`);
  return (
    <Screen
      title="Adjustments"
      footer={<Button kind="filled" icon={Plus} label="Add adjustment" onPress={() => openEditor('new')} />}
    >
      {newestFirst.length === 0 ? (
        <>
          <EmptyState
            drawing="receipt"
            title="No adjustments yet"
            message="A few things besides improvements raise or lower your basis."
          />
          <RowGroup>
            {COMMON_KINDS.map(({ kind, question }) => (
              <ListRow
                key={kind}
                title={ADJUSTMENT_KINDS[kind].label}
                detail={question}
                onPress={() => openEditor(`new?kind=${kind}`)}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <RowGroup>
          {newestFirst.slice(0, renderedCount).map((effect) => {
            const { id } = effect.adjustment;
            const documentCount = documentCounts.get(id) ?? 0;
            return (
              <AdjustmentRow key={id} effect={effect} documentCount={documentCount} onPress={() => openEditor(id)} />
            );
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
