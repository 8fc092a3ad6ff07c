import { useLocalSearchParams, useRouter } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useMemo, useState, type ReactNode } from 'react';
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
import { newDocumentEdit } from '../../core/documents/attachments';
import { DocumentPreview } from '../attachments/document-preview';
import { ExpenseFields } from '../expense/expense-fields';
import { useExpenseEditor } from '../expense/use-expense-editor';
import { useAccount, usePropertyRecords } from '../shared/app-context';
import { ExpensePicker } from '../shared/expense-picker';
import { Screen } from '../shared/screen';
import { useOpenedRow } from '../shared/use-opened-row';
import { PileScreen } from './pile-screen';

/** Below this height, as with the keyboard open on a small phone, the preview is hidden to leave room for a field. */
const MIN_HEIGHT_WITH_PREVIEW = 340;

/** One receipt of the pile, beside the form that makes an expense of it. */
export function ReceiptScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const records = usePropertyRecords();
  const pile = useMemo(() => receiptPile(records), [records]);
  const receipt = useOpenedRow(pile, documentId);
  return receipt ? (
    <ReceiptStep key={receipt.id} receipt={receipt} following={receiptsAfter(receipt, pile)} />
  ) : (
    <PileScreen />
  );
}

function ReceiptStep({ receipt, following }: { receipt: DocumentRow; following: readonly DocumentRow[] }): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const records = usePropertyRecords();
  const toast = useToast();
  const isWide = useIsWide();
  const [isShort, setIsShort] = useState(false);
  const editor = useExpenseEditor({ opened: null, receipt });
  const { form, scrollRef, save, leave, discardDraft } = editor.handle;

  function goToNext(): void {
    const pileAddress = `/homes/${receipt.propertyId}/receipts`;
    if (following[0]) router.replace(`${pileAddress}/${following[0].id}`);
    else router.dismissTo(pileAddress);
  }

  function saveAndContinue(): void {
    save(() => {
      // The next receipt confirms the save, and a toast would cover its fields.
      if (following.length === 0) toast('Expense saved.');
      leave(goToNext);
    });
  }

  async function attachToExpense(expense: Expense): Promise<Result> {
    // Files added to the form, such as a second page, go with the receipt.
    const { added } = form.getValues('attachments');
    const fileEdits = added.map((file) =>
      newDocumentEdit(file, { propertyId: expense.propertyId, expenseId: expense.id }),
    );
    const edit = attachReceipt(receipt, expense, records.documents, added.length);
    const saved = edit.ok ? await account.save([edit.value, ...fileEdits]) : edit;
    if (saved.ok) {
      toast(`Attached to “${expense.title}”.`);
      discardDraft();
      leave(goToNext);
    }
    return saved;
  }

  const footer = (
    <SaveBar
      control={form.control}
      schema={editor.schema}
      {...editor.saving}
      label={following.length > 0 ? 'Save and next' : 'Save'}
      cancelLabel="Skip"
      onSave={saveAndContinue}
      onCancel={goToNext}
    />
  );
  const progress = (
    <Text variant="secondary" maxFontSize={22} style={styles.progress}>
      {following.length > 0 ? `${following.length} more to go` : 'The last one'}
    </Text>
  );
  return (
    <Screen title="Receipt" width="wide" scroll={false} actions={progress}>
      <View
        style={[styles.panes, isWide && styles.sideBySide]}
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < MIN_HEIGHT_WITH_PREVIEW)}
      >
        <View style={isWide ? styles.previewBeside : [styles.previewAbove, isShort && styles.hidden]}>
          <DocumentPreview document={receipt} />
        </View>
        <View style={styles.form}>
          <PageBody footer={footer} scrollRef={scrollRef}>
            <ExpensePicker
              icon={Paperclip}
              label="Attach to a saved expense"
              expenses={records.expenses}
              onPick={attachToExpense}
            />
            <ExpenseFields editor={editor} autoFocus={isWide} />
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
  hidden: { display: 'none' },
  previewAbove: { flex: 2, overflow: 'hidden' },
  previewBeside: { flex: 4, overflow: 'hidden', borderRadius: RADIUS.card, margin: SPACE.md, marginTop: SPACE.sm },
  // With the keyboard open, the preview shrinks so that a field and the footer fit.
  form: { flex: 3, minHeight: 240 },
});
