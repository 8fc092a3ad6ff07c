import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import type { Edit } from '../../core/records/tables';
import type { Result } from '../../core/result';
import type { DeletedItem } from '../../data/account';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { useToast } from '../../ui/toast';
import { useAccount } from './app-context';
import { useAction } from './use-action';

export function deletedTitle({ table, row }: DeletedItem): string {
  return table === 'properties' ? row.nickname : row.title;
}

/** `onLeave` offers a third choice: to keep it deleted, and be asked no more. */
export function DeletedActions({ item, onLeave }: { item: DeletedItem; onLeave?(): Promise<Result> }): ReactNode {
  const account = useAccount();
  const toast = useToast();
  const action = useAction();
  const [confirming, setConfirming] = useState(false);
  const title = deletedTitle(item);
  const erased = item.table === 'properties' ? `“${title}”, with all its expenses and documents,` : `“${title}”`;

  async function restore(): Promise<void> {
    const edit = { table: item.table, row: { ...item.row, deleted: false } } as Edit;
    if (await action.run(() => account.save([edit]))) toast(`“${title}” is restored`);
  }

  async function deleteForever(): Promise<void> {
    setConfirming(false);
    if (await action.run(() => account.deleteForever(item))) toast('Deleted forever');
  }

  return (
    <>
      <Row wrap>
        <Button icon={Undo} label="Restore" aria-label={`Restore ${title}`} onPress={restore} />
        {onLeave && <Button kind="text" label="Leave it deleted" onPress={() => action.run(onLeave)} />}
        <Button
          kind="text"
          destructive
          label="Delete forever"
          aria-label={`Delete forever: ${title}`}
          onPress={() => setConfirming(true)}
        />
      </Row>
      <FailureNotice message={action.failure} />
      {confirming && (
        <ConfirmDialog
          title="Delete forever?"
          message={`${erased} will be erased from the server and from all your devices. This cannot be undone.`}
          confirmLabel="Yes, delete forever"
          destructive
          onCancel={() => setConfirming(false)}
          onConfirm={deleteForever}
        />
      )}
    </>
  );
}
