import { useRouter } from 'expo-router';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { deleteProjectEdits, replaceProjectEdits, type ProjectSummary } from '../../core/expenses/projects';
import { standingOf } from '../../core/records/expense';
import { ListRow, RowGroup } from '../../ui/list-row';
import { useToast } from '../../ui/toast';
import { useAccount, usePropertyRecords } from '../shared/app-context';
import { ConfirmActionDialog } from '../shared/confirm-action-dialog';
import { ReplaceProjectDialog } from './replace-project-dialog';

export function ProjectActions({ summary: { project, expenses } }: { summary: ProjectSummary }): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const records = usePropertyRecords();
  const toast = useToast();
  const [dialog, setDialog] = useState<'replace' | 'reinstate' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const lastInPlace = expenses.filter((expense) => standingOf(expense) === 'improvement').at(-1);
  const wasReplaced = !lastInPlace && expenses.some((expense) => standingOf(expense) === 'replaced');

  function handleDeleted(): void {
    toast('Project deleted. Its expenses and documents are kept.');
    router.dismissTo(`/homes/${project.propertyId}/projects`);
  }

  return (
    <>
      <RowGroup>
        {lastInPlace && (
          <ListRow
            icon={Replace}
            title="Mark the whole job replaced"
            detail="It was torn out or done again."
            onPress={() => setDialog('replace')}
          />
        )}
        {wasReplaced && (
          <ListRow
            icon={Undo}
            title="Mark the job as still in place"
            detail="It was marked replaced by mistake."
            onPress={() => setDialog('reinstate')}
          />
        )}
        <ListRow icon={Trash} title="Delete project" destructive onPress={() => setDialog('delete')} />
      </RowGroup>
      {dialog === 'replace' && lastInPlace && (
        <ReplaceProjectDialog expenses={expenses} finishedDate={lastInPlace.date} onClose={closeDialog} />
      )}
      {dialog === 'reinstate' && (
        <ConfirmActionDialog
          title="Is this work still part of the home?"
          message="All of its improvements will count toward your basis again."
          confirmLabel="Count it again"
          action={() => account.save(replaceProjectEdits(expenses, null))}
          onSuccess={closeDialog}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmActionDialog
          title={`Delete “${project.name}”?`}
          message="Only its name and notes go. Its expenses and documents stay with the home, and your basis does not change."
          confirmLabel="Delete"
          destructive
          action={() => account.save(deleteProjectEdits(project, records))}
          onSuccess={handleDeleted}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
