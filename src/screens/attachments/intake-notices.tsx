import type { ReactNode } from 'react';

import type { Failure } from '../../core/result';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { useServices } from '../shared/app-context';

const MAX_LISTED_REFUSALS = 10;

export function PickerFailureNotice({ failure }: { failure: Failure }): ReactNode {
  const { pickers } = useServices();
  const isDenied = failure.code === 'denied';
  useAnnouncement(isDenied ? failure.message : undefined);
  if (!isDenied) return <Notice tone="danger" message={failure.message} />;
  return (
    <Column role="alert">
      <Notice
        tone="caution"
        title={failure.message}
        message="It needs this only for the receipts that you choose. Allow it in your device’s settings, or pick a PDF, which needs no permission."
      >
        <Button label="Open settings" onPress={() => pickers.openSettings()} />
      </Notice>
    </Column>
  );
}

export function RefusalNotice({ refusals, onDismiss }: { refusals: readonly string[]; onDismiss(): void }): ReactNode {
  const paragraphs = refusals.slice(0, MAX_LISTED_REFUSALS);
  const unlistedCount = refusals.length - paragraphs.length;
  if (unlistedCount > 0) paragraphs.push(`${countOf(unlistedCount, 'more file was', 'more files were')} not added.`);
  return (
    <Notice tone="danger" message={paragraphs.join('\n\n')}>
      <Button label="Dismiss" onPress={onDismiss} />
    </Notice>
  );
}
