import { useState, type ReactNode } from 'react';

import { DoneStep } from './done-step';
import { FileSteps } from './file-steps';
import { SourceStep, type ChosenFile } from './source-step';
import { usePastedList } from './use-pasted-list';

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [importId, setImportId] = useState<string | null>(null);
  const pastedList = usePastedList();

  function showResult(id: string): void {
    setImportId(id);
    if (file?.isPasted) void pastedList.clear();
  }

  function startOver(): void {
    setFile(null);
    setImportId(null);
  }

  if (importId !== null) return <DoneStep importId={importId} onStartOver={startOver} />;
  if (file !== null) return <FileSteps file={file} onImported={showResult} onStartOver={startOver} />;
  return <SourceStep pastedList={pastedList} onOpened={setFile} />;
}
