import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Funnel from 'lucide-react-native/icons/funnel';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState, type ReactNode } from 'react';

import { isIncluded, type ImportRow } from '../../core/import/import-row';
import { INCLUDE, isCandidate, LEAVE_OUT, type RowChange } from '../../core/import/row-changes';
import { CATEGORY_LABELS } from '../../core/records/expense';
import { countOf, formatCount } from '../../core/text';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Choice, optionsOf } from '../../ui/fields/choice';
import { Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { Preview } from './use-preview';

/** Changes every row that matches the search and the selected view. */
export function BulkChanges({
  preview,
  visibleRows,
}: {
  preview: Preview;
  visibleRows: readonly ImportRow[];
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const rows = useMemo(() => visibleRows.filter(isCandidate), [visibleRows]);
  if (visibleRows.length === 0) return null;
  const title = `Change ${countOf(rows.length, 'row')} at once`;
  return (
    <Row wrap gap="none" justify="space-between">
      <Text variant="secondary">Open a row to edit it.</Text>
      {rows.length > 1 && (
        <Button kind="text" label={`Change all ${formatCount(rows.length)}`} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <BulkChangeDialog title={title} preview={preview} rows={rows} onDismiss={() => setIsOpen(false)} />}
    </Row>
  );
}

interface BulkChangeDialogProps {
  title: string;
  preview: Preview;
  rows: readonly ImportRow[];
  onDismiss(): void;
}

function BulkChangeDialog({ title, preview, rows, onDismiss }: BulkChangeDialogProps): ReactNode {
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const includedCount = rows.filter(isIncluded).length;
  const hasOtherIncludedRows = preview.rows.filter(isIncluded).length > includedCount;

  function applyChange(change: RowChange): void {
    preview.change(rows, change);
    onDismiss();
  }

  function includeOnlyThese(): void {
    preview.change(preview.rows.filter(isIncluded), LEAVE_OUT);
    applyChange(INCLUDE);
  }

  return (
    <Dialog title={title} onDismiss={onDismiss} actions={<Button label="Cancel" onPress={onDismiss} />}>
      {isChoosingCategory ? (
        <Choice
          label="Category"
          layout="chips"
          options={optionsOf(CATEGORY_LABELS)}
          value={null}
          onChange={(category) => applyChange({ category })}
        />
      ) : (
        <>
          <RowGroup>
            <ListRow
              icon={TrendingUp}
              title="Improvement"
              detail="Adds to the basis"
              onPress={() => applyChange({ standing: 'improvement' })}
            />
            <ListRow
              icon={Wrench}
              title="Repair"
              detail="Not counted"
              onPress={() => applyChange({ standing: 'repair' })}
            />
            <ListRow
              icon={CircleHelp}
              title="Unsure"
              detail="Decide later"
              onPress={() => applyChange({ standing: 'unsure' })}
            />
          </RowGroup>
          <RowGroup>
            <ListRow icon={Tag} title="Set the category" onPress={() => setIsChoosingCategory(true)} />
            {hasOtherIncludedRows && <ListRow icon={Funnel} title="Keep only these" onPress={includeOnlyThese} />}
            {includedCount < rows.length && (
              <ListRow icon={SquareCheck} title="Bring these back" onPress={() => applyChange(INCLUDE)} />
            )}
            {includedCount > 0 && (
              <ListRow icon={Square} title="Leave these out" onPress={() => applyChange(LEAVE_OUT)} />
            )}
          </RowGroup>
        </>
      )}
    </Dialog>
  );
}
