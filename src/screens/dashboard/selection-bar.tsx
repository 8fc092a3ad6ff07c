import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { classificationSchema, STANDING_LABELS, type Expense } from '../../core/records/expense';
import { formatCount } from '../../core/text';
import { Button } from '../../ui/button';
import { OptionDialog } from '../../ui/fields/option-dialog';
import { Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { DeleteExpensesDialog } from '../shared/delete-expenses-dialog';
import { MoveDialog } from './move-dialog';
import { useBulkChange } from './use-bulk-change';
import type { Selection } from './use-selection';

/** With larger text, the bar would leave a small phone no room for the list. */
const MAX_FONT_SIZE = 22;

const CLASSIFICATIONS = classificationSchema.options.map((value) => ({
  value,
  label: STANDING_LABELS[value],
  hint: value === 'improvement' ? 'Adds to the basis' : 'Not counted',
}));

export function SelectionBar({ shown, selection }: { shown: readonly Expense[]; selection: Selection }): ReactNode {
  // Only rows that the filter still shows are acted on, so that nothing out of sight is changed.
  const chosen = shown.filter((expense) => selection.ids?.has(expense.id));
  const [dialog, setDialog] = useState<'classify' | 'move' | 'delete' | null>(null);
  const finish = (): void => selection.setActive(false);
  const bulk = useBulkChange(chosen, finish);
  const close = (): void => setDialog(null);
  const action = { disabled: chosen.length === 0 || bulk.busy, maxFontSize: MAX_FONT_SIZE, style: styles.action };
  const all = chosen.length === shown.length;
  return (
    <>
      <FailureNotice message={bulk.failure} />
      <Row wrap gap="none">
        <Text strong aria-live="polite" maxFontSize={MAX_FONT_SIZE} style={styles.action}>
          {`${formatCount(chosen.length)} selected`}
        </Text>
        <Button
          kind="text"
          label={all ? 'Select none' : 'Select all'}
          maxFontSize={MAX_FONT_SIZE}
          onPress={() => selection.replace(all ? [] : shown.map(({ id }) => id))}
        />
        <Button kind="text" label="Done" maxFontSize={MAX_FONT_SIZE} onPress={finish} />
      </Row>
      <Row wrap>
        <Button {...action} kind="filled" label="Classify" onPress={() => setDialog('classify')} />
        <Button {...action} label="Move" onPress={() => setDialog('move')} />
        <Button {...action} destructive label="Delete" onPress={() => setDialog('delete')} />
      </Row>
      {dialog === 'classify' && (
        <OptionDialog
          title="Classify as"
          options={CLASSIFICATIONS}
          onPick={(classification) => bulk.change({ classification })}
          onDismiss={close}
        />
      )}
      {dialog === 'move' && <MoveDialog bulk={bulk} onDismiss={close} />}
      {dialog === 'delete' && <DeleteExpensesDialog expenses={chosen} onDeleted={finish} onCancel={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
