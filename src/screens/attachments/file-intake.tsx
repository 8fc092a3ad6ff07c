import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Failure, Result } from '../../core/result';
import { countOf } from '../../core/text';
import type { PickedFile } from '../../data/services/pickers';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { Progress } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useServices } from '../shared/app-context';
import { DropHint } from './drop-hint';
import { usePickerBookmark } from './picker-bookmark';
import { useDroppedFiles } from './use-dropped-files';
import { useIntakeQueue, type IntakeTarget } from './use-intake-queue';

const MOST_REFUSALS_SHOWN = 10;

/** The ways to bring in a photo or a PDF, with their progress and whatever stood in the way. */
export function FileIntake(target: IntakeTarget): ReactNode {
  const { pickers } = useServices();
  const { add, cancel, progress, refusals } = useIntakeQueue(target);
  const dragging = useDroppedFiles(add);
  const withBookmark = usePickerBookmark();
  const [problem, setProblem] = useState<Failure | null>(null);

  async function receive(picked: Result<PickedFile[]>): Promise<void> {
    setProblem(picked.ok ? null : picked);
    if (picked.ok) await add(picked.value);
  }

  const receiveRecovered = useEffectEvent(receive);
  useEffect(() => {
    void pickers
      .recoverPhotos()
      .then((picked) => (picked.ok && picked.value.length === 0 ? null : receiveRecovered(picked)));
  }, [pickers]);

  const sources = [
    { label: 'Take photo', icon: Camera, pick: () => pickers.takePhoto() },
    { label: 'Pick photo', icon: Images, pick: () => pickers.pickPhotos() },
    { label: 'Pick PDF', icon: FileText, pick: () => pickers.pickFiles('pdf') },
  ];
  const unlistedCount = refusals.length - MOST_REFUSALS_SHOWN;
  return (
    <Column gap="sm">
      <Row wrap>
        {sources.map(({ pick, ...look }) => (
          <Button
            key={look.label}
            {...look}
            onPress={() => void withBookmark(pick).then(receive)}
            style={styles.source}
          />
        ))}
      </Row>
      {pickers.watchDrops && <DropHint dragging={dragging} />}
      {progress && (
        <Progress
          label={`Adding ${progress.doneCount + 1} of ${progress.totalCount}`}
          fraction={(progress.doneCount + 0.5) / progress.totalCount}
          onCancel={progress.totalCount > 1 ? cancel : undefined}
        />
      )}
      {problem?.code === 'denied' ? (
        <Column role="alert">
          <Notice
            tone="caution"
            title={problem.message}
            message="It needs this only for the receipts that you choose. Allow it in your device’s settings, or pick a PDF, which needs no permission."
          >
            <Button label="Open settings" onPress={() => pickers.openSettings()} />
          </Notice>
        </Column>
      ) : (
        <FailureNotice message={problem?.message ?? null} />
      )}
      <FailureNotice message={refusals.slice(0, MOST_REFUSALS_SHOWN).join('\n\n') || null} />
      {unlistedCount > 0 && (
        <Text variant="secondary">{countOf(unlistedCount, 'more file was', 'more files were')} not added.</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1 },
});
