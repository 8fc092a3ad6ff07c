import type { ReactNode } from 'react';

import { CATEGORY_LABELS, categorySchema } from '../../core/records/expense';
import type { Option } from '../../ui/fields/choice';
import { OptionDialog } from '../../ui/fields/option-dialog';
import { useAccountRecords, usePropertyRecords } from '../shared/app-context';
import type { BulkChange } from './use-bulk-change';

interface Destination extends Option<string> {
  move(): void;
}

export function MoveDialog({ bulk, onDismiss }: { bulk: BulkChange; onDismiss(): void }): ReactNode {
  const { property, projects } = usePropertyRecords();
  const properties = useAccountRecords((records) => records.properties);
  const destinations: Destination[] = [];
  const offer = (value: string, label: string, hint: string, move: () => void): void => {
    destinations.push({ value, label, hint, move });
  };

  for (const { id, name } of projects) offer(id, name, 'Project', () => bulk.change({ projectId: id }));
  if (projects.length > 0) offer('none', 'No project', 'Project', () => bulk.change({ projectId: null }));
  for (const { property: other } of properties.values()) {
    if (other.id !== property.id) offer(other.id, other.nickname, 'Another property', () => bulk.moveTo(other));
  }
  for (const category of categorySchema.options)
    offer(category, CATEGORY_LABELS[category], 'Category', () => bulk.change({ category }));

  return (
    <OptionDialog
      title="Move to"
      options={destinations}
      onPick={(picked) => destinations.find(({ value }) => value === picked)?.move()}
      onDismiss={onDismiss}
    />
  );
}
