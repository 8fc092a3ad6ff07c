import { useMemo, useState, type ReactNode } from 'react';

import { isIncluded } from '../../core/import/import-row';
import { GROUPING_LABELS, groupRows, type RowGroup } from '../../core/import/narrowing';
import { INCLUDE, LEAVE_OUT } from '../../core/import/row-changes';
import { formatMoney } from '../../core/money';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Checkbox } from '../../ui/fields/checkbox';
import { Choice, optionsOf } from '../../ui/fields/choice';
import { SearchField } from '../../ui/fields/search-field';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import type { Preview } from './use-preview';

const PAGE_SIZE = 30;

/** For a bank's history, where most rows are groceries and bills. */
export function NarrowingOffer({ preview: { rows, change } }: { preview: Preview }): ReactNode {
  const included = useMemo(() => rows.filter(isIncluded), [rows]);
  const unrelated = included.filter((row) => !row.aboutHouse);
  if (unrelated.length * 2 <= included.length || unrelated.length === included.length) return null;
  return (
    <Notice
      title={`${countOf(unrelated.length, 'row')} do not look like work on a home`}
      message="Leave them out, then use Narrow down to bring back any that belong, such as checks."
    >
      <Button label="Leave them out" onPress={() => change(unrelated, LEAVE_OUT)} />
    </Notice>
  );
}

export function NarrowDialog({
  preview: { rows, change },
  onDismiss,
}: {
  preview: Preview;
  onDismiss(): void;
}): ReactNode {
  const groupings = optionsOf(GROUPING_LABELS).filter(({ value }) => rows.some((row) => row.groups[value] !== ''));
  const [grouping, setGrouping] = useState(groupings[0]?.value ?? 'payee');
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const groups = useMemo(() => groupRows(rows, grouping), [rows, grouping]);
  const matches = groups.filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()));
  const setKept = (chosen: readonly RowGroup[], kept: boolean): void =>
    change(
      chosen.flatMap((group) => group.rows),
      kept ? INCLUDE : LEAVE_OUT,
    );
  return (
    <Dialog
      title="Narrow down"
      onDismiss={onDismiss}
      actions={<Button kind="filled" label="Done" onPress={onDismiss} />}
    >
      <Text>Uncheck whatever is not about this home.</Text>
      {groupings.length > 1 && (
        <Choice label="Choose by" layout="chips" options={groupings} value={grouping} onChange={setGrouping} />
      )}
      <SearchField label="Search the list" value={query} onChangeText={setQuery} />
      <Row wrap justify="space-between">
        <Button kind="text" label="Keep all" onPress={() => setKept(matches, true)} />
        <Button kind="text" label="Keep none" onPress={() => setKept(matches, false)} />
      </Row>
      <Column gap="sm">
        {matches.slice(0, limit).map((group) => {
          const keptCount = group.rows.filter(isIncluded).length;
          const isPartly = keptCount > 0 && keptCount < group.rows.length;
          return (
            <Checkbox
              key={group.name}
              label={group.name || 'None given'}
              hint={`${isPartly ? `${keptCount} of ` : ''}${countOf(group.rows.length, 'row')} · ${formatMoney(group.totalCents)}`}
              value={keptCount > 0}
              onChange={(kept) => setKept([group], kept)}
            />
          );
        })}
      </Column>
      {matches.length === 0 && <Text variant="secondary">Nothing matches. Try another word.</Text>}
      {matches.length > limit && <Button kind="text" label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />}
    </Dialog>
  );
}
