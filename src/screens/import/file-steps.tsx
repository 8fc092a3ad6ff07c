import { useState, type ReactNode } from 'react';

import { importEdits } from '../../core/import/imported-expenses';
import { ConfirmDialog } from '../../ui/dialog';
import { useAccount, usePropertyRecords, useServices } from '../shared/app-context';
import { useAction } from '../shared/use-action';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { ColumnsStep } from './columns-step';
import { PreviewStep } from './preview-step';
import type { ChosenFile } from './source-step';
import { usePreview } from './use-preview';

interface FileStepsProps {
  file: ChosenFile;
  onImported(importId: string): void;
  onStartOver(): void;
}

export function FileSteps({ file, onImported, onStartOver }: FileStepsProps): ReactNode {
  const account = useAccount();
  const services = useServices();
  const propertyId = usePropertyRecords().property.id;
  const saving = useAction();
  const preview = usePreview(file, saving.busy);
  const guard = useLeaveGuard({ changed: preview.changed, clear: async () => undefined });
  const [step, setStep] = useState<'questions' | 'rows' | 'columns'>(
    preview.questions.length > 0 || preview.problem !== null ? 'questions' : 'rows',
  );
  const [leaving, setLeaving] = useState(false);

  async function save(): Promise<void> {
    const importId = services.newId();
    await saving.run(async () => {
      const saved = await account.save(
        importEdits(preview.rows, { propertyId, importId, newId: () => services.newId() }),
      );
      if (saved.ok) onImported(importId);
      return saved;
    });
  }

  const showRows = (): void => setStep('rows');
  return (
    <>
      {step === 'rows' ? (
        <PreviewStep
          fileName={file.name}
          preview={preview}
          saving={saving}
          onImport={save}
          onColumns={() => setStep('columns')}
          onBack={preview.changed ? () => setLeaving(true) : onStartOver}
        />
      ) : (
        <ColumnsStep
          sheets={file.sheets}
          preview={preview}
          questionsFirst={step === 'questions'}
          onDone={showRows}
          onBack={step === 'questions' ? onStartOver : showRows}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title="Leave this file?"
          message="Nothing has been imported, and your changes to its rows will be lost."
          cancelLabel="Keep working"
          confirmLabel="Leave"
          destructive
          onCancel={() => setLeaving(false)}
          onConfirm={onStartOver}
        />
      )}
      {guard.dialog}
    </>
  );
}
