import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { Failure, Result } from '../../core/result';
import { countOf } from '../../core/text';
import type { PickedFile } from '../../data/services/pickers';
import { Column, Row } from '../../ui/layout';
import { Progress } from '../../ui/progress';
import { useToast } from '../../ui/toast';
import { useServices } from '../shared/app-context';
import { DropHint } from './drop-hint';
import { PickerFailureNotice, RefusalNotice } from './intake-notices';
import { usePickerBookmark } from './picker-bookmark';
import { StackedButton } from '../../ui/stacked-button';
import { useDroppedFiles } from '../shared/use-dropped-files';
import { useIntakeQueue, type IntakeTarget } from './use-intake-queue';

/** The camera, photo and PDF buttons and the drop target, with their progress and errors. */
export function FileIntake(target: IntakeTarget): ReactNode {
  const { pickers } = useServices();
  const toast = useToast();
  const { addFiles, cancelBatch, clearRefusals, progress, refusals } = useIntakeQueue(target);
  const withBookmark = usePickerBookmark();
  const [pickerFailure, setPickerFailure] = useState<Failure | null>(null);

  // A file can be dropped while this component is scrolled out of view, so a toast reports the outcome.
  const isDragging = useDroppedFiles(async (files) => {
    const batch = await addFiles(files);
    if (batch) toast(batch.refusals[0] ?? `${countOf(batch.addedIds.length, 'document')} added`);
  });

  async function handlePickerResult(picked: Result<PickedFile[]>): Promise<void> {
    setPickerFailure(picked.ok ? null : picked);
    if (picked.ok) await addFiles(picked.value);
  }

  const handleRecoveredPhotos = useEffectEvent((picked: Result<PickedFile[]>) => {
    if (!picked.ok || picked.value.length > 0) void handlePickerResult(picked);
  });
  useEffect(() => {
    void pickers.recoverPhotos().then((picked) => handleRecoveredPhotos(picked));
  }, [pickers]);

  const sources = [
    { label: 'Take photo', icon: Camera, openPicker: () => pickers.takePhoto() },
    { label: 'Pick photo', icon: Images, openPicker: () => pickers.pickPhotos() },
    { label: 'Pick PDF', icon: FileText, openPicker: () => pickers.pickFiles('pdf') },
  ];
  return (
    <Column gap="sm">
      <Row wrap>
        {sources.map(({ label, icon, openPicker }) => (
          <StackedButton
            key={label}
            tonal
            label={label}
            icon={icon}
            onPress={() => void withBookmark(openPicker).then(handlePickerResult)}
          />
        ))}
      </Row>
      {pickers.watchDrops && <DropHint dragging={isDragging} />}
      {progress && (
        <Progress
          label={`Adding ${progress.doneCount + 1} of ${progress.totalCount}`}
          fraction={(progress.doneCount + 0.5) / progress.totalCount}
          onCancel={progress.totalCount > 1 ? cancelBatch : undefined}
        />
      )}
      {pickerFailure && <PickerFailureNotice failure={pickerFailure} />}
      {refusals.length > 0 && <RefusalNotice refusals={refusals} onDismiss={clearRefusals} />}
    </Column>
  );
}
