import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';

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
import { useDroppedFiles } from '../attachments/use-dropped-files';
import { useServices } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { PastImports } from './past-imports';

export interface ChosenFile extends OpenedImport {
  name: string;
}

const NOT_LOADED = failure('offline', 'The importer could not be loaded. Check your connection, and try again.');

export function SourceStep({ onOpened }: { onOpened(file: ChosenFile): void }): ReactNode {
  const { pickers } = useServices();
  const choosing = useAction();
  const pasting = useAction();
  const [pasted, setPasted] = useState('');

  async function open(name: string, source: Uint8Array | string): Promise<Result<unknown>> {
    const reader = await import('../../core/import/open-import').catch(() => null);
    const opened = reader ? await reader.openImport(source) : NOT_LOADED;
    if (opened.ok) onOpened({ ...opened.value, name });
    return opened;
  }

  async function openFile([file, ...others]: PickedFile[]): Promise<Result<unknown>> {
    if (!file) return success();
    if (others.length > 0) return failure('several', 'Choose one file at a time.');
    return file.sizeBytes > MAX_IMPORT_BYTES ? FILE_TOO_LARGE : open(file.name, await file.read());
  }

  async function pickFile(): Promise<Result<unknown>> {
    const picked = await pickers.pickFiles('spreadsheet');
    return picked.ok ? openFile(picked.value) : picked;
  }

  async function readPasted(): Promise<Result<unknown>> {
    return pasted.trim() === '' ? failure('empty', 'Paste some rows into the box first.') : open('Pasted rows', pasted);
  }

  const dragging = useDroppedFiles((files) => choosing.run(() => openFile(files)));
  return (
    <Screen title="Import expenses">
      <Text>Bring in years of expenses at once. You see every row before anything is saved.</Text>
      <Card>
        <Heading>From a file</Heading>
        <Text variant="secondary">
          {`Your own spreadsheet, or a download from a bank, card, store or budgeting app. CSV, TSV or XLSX, up to ${countOf(MAX_IMPORT_ROWS, 'row')} and ${MAX_IMPORT_MEGABYTES} MB. The file stays on this device.`}
        </Text>
        {dragging && <Notice tone="positive" message="Drop the file to read it." />}
        <FailureNotice message={choosing.failure} />
        <Button
          kind="filled"
          icon={FileSpreadsheet}
          label="Choose a file"
          busy={choosing.busy}
          onPress={() => choosing.run(pickFile)}
        />
      </Card>
      <Card>
        <Heading>Or copy and paste</Heading>
        <TextField
          label="Rows from a spreadsheet"
          hint="Each row needs a date and an amount. A year is enough for the date."
          multiline
          numberOfLines={5}
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
        />
        <FailureNotice message={pasting.failure} />
        <Button label="Read these rows" busy={pasting.busy} onPress={() => pasting.run(readPasted)} />
      </Card>
      <PastImports />
    </Screen>
  );
}
