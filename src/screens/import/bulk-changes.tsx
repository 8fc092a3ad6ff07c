import { useMemo, useState, type ReactNode } from 'react';

import type { ImportRow } from '../../core/import/import-row';
import { INCLUDE, isCandidate, LEAVE_OUT } from '../../core/import/row-changes';
import { CATEGORY_LABELS, classificationSchema, STANDING_LABELS } from '../../core/records/expense';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { optionsOf } from '../../ui/fields/choice';
import { OptionDialog } from '../../ui/fields/option-dialog';
import { Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { Preview } from './use-preview';

/** Changes every row that the search and the chips show. */
export function BulkChanges({ preview, shown }: { preview: Preview; shown: readonly ImportRow[] }): ReactNode {
  const { change } = preview;
  const [dialog, setDialog] = useState<'actions' | 'category' | null>(null);
  const rows = useMemo(() => shown.filter(isCandidate), [shown]);
  const label = `Change ${countOf(rows.length, 'row')}`;
  const close = (): void => setDialog(null);

  const action = (title: string, act: () => void): ReactNode => (
    <ListRow
      key={title}
      title={title}
      onPress={() => {
        act();
        close();
      }}
    />
  );

  function keepOnlyThese(): void {
    change(preview.rows.filter(isCandidate), LEAVE_OUT);
    change(rows, INCLUDE);
  }

  return (
    <Row wrap justify="space-between">
      <Text variant="secondary" aria-live="polite">{`${countOf(shown.length, 'row')} shown`}</Text>
      {rows.length > 0 && <Button kind="text" label={label} onPress={() => setDialog('actions')} />}
      {dialog !== null && (
        <Dialog title={label} onDismiss={close} actions={<Button label="Cancel" onPress={close} />}>
          <RowGroup>
            {classificationSchema.options.map((standing) =>
              action(`Classify as ${STANDING_LABELS[standing]}`, () => change(rows, { standing })),
            )}
            <ListRow title="Set the category" onPress={() => setDialog('category')} />
          </RowGroup>
          <RowGroup>
            {action('Import only these', keepOnlyThese)}
            {action('Import these too', () => change(rows, INCLUDE))}
            {action('Leave these out', () => change(rows, LEAVE_OUT))}
          </RowGroup>
          {dialog === 'category' && (
            <OptionDialog
              title="Category"
              options={optionsOf(CATEGORY_LABELS)}
              onPick={(category) => change(rows, { category })}
              onDismiss={close}
            />
          )}
        </Dialog>
      )}
    </Row>
  );
}
