import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { SaveBar } from '../../ui/form/save-bar';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useGoBack } from '../shared/use-go-back';
import { useOpenedRow } from '../shared/use-opened-row';
import { NotFoundScreen } from '../shell/not-found-screen';
import { DeleteExpense } from './delete-expense';
import { ExpenseFields } from './expense-fields';
import { useExpenseEditor, type EditorStart } from './use-expense-editor';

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

function Editor(start: EditorStart): ReactNode {
  const editor = useExpenseEditor(start);
  const { form, opened } = editor;
  const goBack = useGoBack();
  const scrollRef = useRef<ScrollView>(null);

  function saveAndAddAnother(): void {
    editor.save(({ date, projectId }) => {
      form.setFocus('title');
      editor.startAnother({ date, projectId });
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    });
  }

  return (
    <Screen
      title={opened ? 'Edit expense' : 'New expense'}
      scrollRef={scrollRef}
      actions={opened && <DeleteExpense expense={opened} editor={editor} />}
      footer={
        <SaveBar
          control={form.control}
          schema={editor.schema}
          {...editor.saving}
          onSave={() => editor.save(() => editor.leave())}
          onCancel={goBack}
          also={opened || start.receipt ? undefined : { label: 'Save and add another', onPress: saveAndAddAnother }}
        />
      }
    >
      <ExpenseFields editor={editor} autoFocus={!opened} />
    </Screen>
  );
}
