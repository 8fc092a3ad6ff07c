import type { ReactNode } from 'react';

import { useAccount } from '../shared/app-context';
import { newDocumentEdit, type Placement } from '../../core/documents/attachments';
import { FileIntake } from './file-intake';
import type { IntakeTarget } from './use-intake-queue';

/** Saves each file as soon as it is ready, with no form around it. */
export function AddDocuments({ onAdded, ...placement }: Placement & Pick<IntakeTarget, 'onAdded'>): ReactNode {
  const account = useAccount();
  return <FileIntake onFile={(added) => account.save([newDocumentEdit(added, placement)])} onAdded={onAdded} />;
}
