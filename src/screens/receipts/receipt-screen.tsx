import { useLocalSearchParams, useRouter } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { attachReceipt, receiptPile, receiptsAfter } from '../../core/expenses/receipt-pile';
import type { DocumentRow } from '../../core/records/document';
import type { Expense } from '../../core/records/expense';
import type { Result } from '../../core/result';
import { SaveBar } from '../../ui/form/save-bar';
import { useIsWide } from '../../ui/layout';
import { PageBody } from '../../ui/page';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { DocumentPreview } from '../attachments/document-preview';
import { ExpenseFields } from '../expense/expense-fields';
import { useExpenseEditor } from '../expense/use-expense-editor';
import { useAccount, usePropertyRecords } from '../shared/app-context';
import { ExpensePicker } from '../shared/expense-picker';
import { Screen } from '../shared/screen';
import { useOpenedRow } from '../shared/use-opened-row';
import { PileScreen } from './pile-screen';

/** One receipt of the pile, beside the form that makes an expense of it. */
export function ReceiptScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const records = usePropertyRecords();
  const pile = useMemo(() => receiptPile(records), [records]);
  const receipt = useOpenedRow(pile, documentId);
  return receipt ? (
    <Step key={receipt.id} receipt={receipt} following={receiptsAfter(receipt, pile)} />
  ) : (
    <PileScreen />
  );
}

function Step({ receipt, following }: { receipt: DocumentRow; following: readonly DocumentRow[] }): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const records = usePropertyRecords();
  const toast = useToast();
  const wide = useIsWide();
  const editor = useExpenseEditor({ opened: null, receipt });

  function goToNext(): void {
    const pileAddress = `/homes/${receipt.propertyId}/receipts`;
    if (following[0]) router.replace(`${pileAddress}/${following[0].id}`);
    else router.dismissTo(pileAddress);
  }

  async function attachTo(expense: Expense): Promise<Result> {
    const edit = attachReceipt(receipt, expense, records.documents);
    const saved = edit.ok ? await account.save([edit.value]) : edit;
    if (saved.ok) {
      toast(`Attached to “${expense.title}”.`);
      editor.discardDraft();
      editor.leave(goToNext);
    }
    return saved;
  }

  const footer = (
    <SaveBar
      control={editor.form.control}
      schema={editor.schema}
      {...editor.saving}
      label={following.length > 0 ? 'Save and next' : 'Save'}
      cancelLabel="Skip"
      onSave={() => editor.save(() => editor.leave(goToNext))}
      onCancel={goToNext}
    />
  );
  const progress = (
    <Text variant="secondary" style={styles.progress}>
      {following.length > 0 ? `${following.length} more to go` : 'The last one'}
    </Text>
  );
  return (
    <Screen title="Receipt" width="wide" scroll={false} actions={progress}>
      <View style={[styles.panes, wide && styles.sideBySide]}>
        <View style={wide ? styles.paperBeside : styles.paperAbove}>
          <DocumentPreview document={receipt} />
        </View>
        <View style={styles.form}>
          <PageBody footer={footer}>
            <ExpensePicker
              icon={Paperclip}
              label="Attach to a saved expense"
              expenses={records.expenses}
              onPick={attachTo}
            />
            <ExpenseFields editor={editor} autoFocus={wide} />
          </PageBody>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACE.md - SPACE.xs },
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  paperAbove: { flex: 2, overflow: 'hidden' },
  paperBeside: { flex: 4, overflow: 'hidden', borderRadius: RADIUS.card, margin: SPACE.md, marginTop: SPACE.sm },
  // With the keyboard up, the receipt gives way until a field and the footer fit.
  form: { flex: 3, minHeight: 240 },
});
