import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { FILE_TOO_LARGE, MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '../../core/import/limits';
import type { OpenedImport } from '../../core/import/open-import';
import { failure, success, type Result } from '../../core/result';
import { countOf } from '../../core/text';
import type { PickedFile } from '../../data/services/pickers';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Card } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useDroppedFiles } from '../shared/use-dropped-files';
import { useServices } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { PastImports } from './past-imports';
import type { PastedList } from './use-pasted-list';

export interface ChosenFile extends OpenedImport {
  name: string;
  isPasted: boolean;
}

const EXAMPLE_ROWS = 'For example:\n2004 New roof $8,500\nJune 2011 Deck $3,200';
const NOT_LOADED = failure('offline', 'The importer could not be loaded. Check your connection, and try again.');

interface SourceStepProps {
  pastedList: PastedList;
  onOpened(file: ChosenFile): void;
}

export function SourceStep({ pastedList, onOpened }: SourceStepProps): ReactNode {
  const { pickers } = useServices();
  const choosing = useAction();
  const pasting = useAction();
  const guard = useLeaveGuard(pastedList);

  async function openSource(name: string, source: Uint8Array | string): Promise<Result<unknown>> {
    const reader = await import('../../core/import/open-import').catch(() => null);
    const opened = reader ? await reader.openImport(source) : NOT_LOADED;
    if (opened.ok) onOpened({ ...opened.value, name, isPasted: typeof source === 'string' });
    return opened;
  }

  async function openFile([file, ...others]: PickedFile[]): Promise<Result<unknown>> {
    if (!file) return success();
    if (others.length > 0) return failure('several', 'Choose one file at a time.');
    return file.sizeBytes > MAX_IMPORT_BYTES ? FILE_TOO_LARGE : openSource(file.name, await file.read());
  }

  async function pickFile(): Promise<Result<unknown>> {
    const picked = await pickers.pickFiles('spreadsheet');
    return picked.ok ? openFile(picked.value) : picked;
  }

  async function readPastedText(): Promise<Result<unknown>> {
    return pastedList.text.trim() === ''
      ? failure('empty', 'Paste or type some rows first.')
      : openSource('your list', pastedList.text);
  }

  const dragging = useDroppedFiles((files) => choosing.run(() => openFile(files)));
  return (
    <Screen title="Import expenses">
      <Text>Bring in years of expenses at once. You see every row before anything is saved.</Text>
      <Card>
        <Heading>From a file</Heading>
        <Text variant="secondary">Your own spreadsheet, or a download from a bank, card, store or budgeting app.</Text>
        {dragging && <Notice tone="positive" message="Drop the file to read it." />}
        <FailureNotice message={choosing.failure} />
        <Button
          kind="filled"
          icon={FileSpreadsheet}
          label="Choose a file"
          busy={choosing.busy}
          onPress={() => choosing.run(pickFile)}
        />
        <Text variant="caption">{`Excel (.xlsx), CSV or TSV, up to ${countOf(MAX_IMPORT_ROWS, 'row')} and ${MAX_IMPORT_MEGABYTES}\u00a0MB. The file is read on this device, and only the rows that you import are saved.`}</Text>
      </Card>
      <Card>
        <Heading>Or paste a list</Heading>
        <TextField
          label="Rows from a spreadsheet or a note"
          hint="Each row needs a date and an amount. A year is enough for the date."
          multiline
          numberOfLines={5}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={EXAMPLE_ROWS}
          value={pastedList.text}
          onChangeText={pastedList.setText}
        />
        <FailureNotice message={pasting.failure} />
        <Button label="Read these rows" busy={pasting.busy} onPress={() => pasting.run(readPastedText)} />
      </Card>
      <PastImports />
      {guard.dialog}
    </Screen>
  );
}
