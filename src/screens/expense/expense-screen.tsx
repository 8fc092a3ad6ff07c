import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { SaveBar } from '../../ui/form/save-bar';
import { useToast } from '../../ui/toast';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useGoBack } from '../shared/use-go-back';
import { useOpenedRow } from '../shared/use-opened-row';
import { NotFoundScreen } from '../shell/not-found-screen';
import { DeleteExpense } from './delete-expense';
import { ExpenseFields } from './expense-fields';
import { useExpenseEditor, type EditorOptions } from './use-expense-editor';

type Params = { expenseId: string; title?: string; projectId?: string; documentId?: string };

export function ExpenseScreen(): ReactNode {
  const { expenseId, title, projectId, documentId } = useLocalSearchParams<Params>();
  const { expenses, documents } = usePropertyRecords();
  const today = useToday();
  const opened = useOpenedRow(expenses, expenseId);
  const receipt = useOpenedRow(documents, documentId);
  if (opened) return <Editor key={opened.id} opened={opened} />;
  if (expenseId !== 'new') return <NotFoundScreen />;
  // A job recalled by its title, or found on a receipt, is seldom today's.
  const date = title === undefined && receipt === undefined ? today : undefined;
  return <Editor key={receipt?.id} opened={null} preset={{ title, projectId, date }} receipt={receipt} />;
}

function Editor(options: EditorOptions): ReactNode {
  const editor = useExpenseEditor(options);
  const { form, opened, scrollRef, save, leave } = editor.handle;
  const goBack = useGoBack();
  const toast = useToast();
  const [lastSavedTitle, setLastSavedTitle] = useState<string>();
  const canAddAnother = !opened && !options.receipt;

  function saveAndLeave(): void {
    save(() => {
      toast('Expense saved.');
      leave();
    });
  }

  // Confirmed in the form, because a toast would be hidden by the keyboard or cover the next field.
  function saveAndAddAnother(): void {
    save(({ title, date, projectId }) => {
      setLastSavedTitle(title);
      form.setFocus('title');
      editor.startAnother({ date, projectId });
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    });
  }

  // The footer holds two buttons, so that it stays one row above the keyboard. A third goes in the title bar.
  const secondaryAction = canAddAnother
    ? { also: { label: 'Save and add another', onPress: saveAndAddAnother } }
    : { onCancel: goBack };
  return (
    <Screen
      title={opened ? 'Edit expense' : 'New expense'}
      scrollRef={scrollRef}
      actions={
        <>
          {opened && <DeleteExpense expense={opened} editor={editor.handle} />}
          {canAddAnother && <Button kind="text" label="Cancel" onPress={goBack} />}
        </>
      }
      footer={
        <SaveBar
          control={form.control}
          schema={editor.schema}
          {...editor.saving}
          {...secondaryAction}
          onSave={saveAndLeave}
        />
      }
    >
      <ExpenseFields editor={editor} autoFocus={!opened} lastSavedTitle={lastSavedTitle} />
    </Screen>
  );
}
