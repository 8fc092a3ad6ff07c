import type { ReactNode } from 'react';

import type { Result } from '../../core/result';
import { ConfirmDialog, type ConfirmDialogProps } from '../../ui/dialog';
import { useAction } from './use-action';

interface ConfirmActionDialogProps extends Omit<ConfirmDialogProps, 'busy' | 'failure' | 'onConfirm'> {
  action(): Promise<Result<unknown>>;
  onSuccess(): void;
}

/** Runs `action` on confirmation. If it fails, the dialog stays open and shows the failure's message. */
export function ConfirmActionDialog({ action, onSuccess, ...dialog }: ConfirmActionDialogProps): ReactNode {
  const { busy, failure, run } = useAction();

  async function runAction(): Promise<void> {
    if (await run(action)) onSuccess();
  }

  return <ConfirmDialog {...dialog} busy={busy} failure={failure} onConfirm={runAction} />;
}
