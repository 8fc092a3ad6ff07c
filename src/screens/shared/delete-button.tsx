import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Edit } from '../../core/records/tables';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { useAccount } from './app-context';
import { useAction } from './use-action';

interface DeleteButtonProps {
  /** With a question mark, it is the dialog's title too. */
  label: string;
  consequence: string;
  edit: Edit;
  onDeleted?(): void;
}

/** Asks, and then saves the edit that deletes something. */
export function DeleteButton({ label, consequence, edit, onDeleted }: DeleteButtonProps): ReactNode {
  const account = useAccount();
  const { busy, failure, run } = useAction();
  const [asking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    if (!(await run(() => account.save([edit])))) return;
    setAsking(false);
    onDeleted?.();
  }

  return (
    <>
      <Button destructive icon={Trash} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={`${label}?`}
          message={consequence}
          confirmLabel="Delete"
          destructive
          busy={busy}
          failure={failure}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
