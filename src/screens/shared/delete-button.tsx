import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Edit } from '../../core/records/tables';
import { Button } from '../../ui/button';
import { useAccount } from './app-context';
import { ConfirmActionDialog } from './confirm-action-dialog';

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
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted(): void {
    setIsConfirming(false);
    onDeleted?.();
  }

  return (
    <>
      <Button destructive icon={Trash} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          title={`${label}?`}
          message={consequence}
          confirmLabel="Delete"
          destructive
          action={() => account.save([edit])}
          onSuccess={handleDeleted}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
